import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '../theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

/** First and last initials, or the last two characters of a Korean or Chinese name. */
function getInitials(name: string): string {
  const words = name
    .trim()
    .split(/\s+/)
    .map(word => [...word]);
  const [firstWord = []] = words;
  if (words.length > 1) {
    return `${firstWord[0]}${words.at(-1)?.[0]}`.toUpperCase();
  }
  return /[\u3400-\u9fff\uac00-\ud7af]/.test(name)
    ? firstWord.slice(-2).join('')
    : (firstWord[0] ?? '').toUpperCase();
}

export function Avatar({ name, tone = 'info' }: { name: string; tone?: Tone }): ReactNode {
  const { text, fill } = tones[tone];
  const initials = getInitials(name);
  return (
    <View style={[styles.avatar, { backgroundColor: fill }]} aria-hidden>
      {initials ? (
        <ThemedText variant="label" color={text} allowFontScaling={false}>
          {initials}
        </ThemedText>
      ) : (
        <Icon name="user" color={text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
