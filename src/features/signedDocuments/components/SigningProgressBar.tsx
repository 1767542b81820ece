import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { ThemedText } from '../../../shared/components/ThemedText';
import { colors, spacing } from '../../../shared/theme';

interface Props {
  signedCount: number;
  attendeeCount: number;
  isOnLight?: boolean;
}

export function SigningProgressBar({ signedCount, attendeeCount, isOnLight }: Props): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const label = t('progress', { signedCount, attendeeCount });
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          value={signedCount}
          max={attendeeCount}
          label={label}
          isOnLight={isOnLight}
          color={isOnLight ? colors.pass : undefined}
        />
      </View>
      <ThemedText
        variant={isOnLight ? 'label' : 'rowTitle'}
        color={isOnLight ? colors.textSecondary : colors.onDark}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1, minWidth: 48 },
  label: { flexShrink: 1 },
});
