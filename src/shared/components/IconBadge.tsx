import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  /** A white icon on the tone's accent. */
  isSolid?: boolean;
  shape?: 'square' | 'disc';
  size?: number;
}

export function IconBadge({
  icon,
  tone = 'info',
  isSolid,
  shape = 'square',
  size = 44,
}: Props): ReactNode {
  const { text, fill, accent } = tones[tone];
  const borderRadius = shape === 'disc' ? radius.pill : radius.small;
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius, backgroundColor: isSolid ? accent : fill },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={isSolid ? colors.onDark : text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
