import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { ThemedText } from '../../../shared/components/ThemedText';
import { colors, spacing, targetSize, tones } from '../../../shared/theme';
import { formatCountdown, MINUTE_MS, SECOND_MS } from '../../../shared/utils/siteTime';
import type { SentCode } from '../viewmodels/useCodeDelivery';
import { useRemainingMs } from '../viewmodels/useRemainingMs';

interface Props {
  sentCode: SentCode;
  isSending: boolean;
  onResend(): void;
}

export function CodeCountdowns({ sentCode, isSending, onResend }: Props): ReactNode {
  const { t } = useTranslation('auth');
  const expiryMs = useRemainingMs(sentCode.expiresAtMs);
  const resendMs = useRemainingMs(sentCode.resendAtMs);
  const color = expiryMs > 0 ? colors.textSecondary : tones.danger.text;
  return (
    <View style={styles.row}>
      <View style={styles.expiry}>
        <Icon name="clock" size={16} color={color} />
        <ThemedText variant="label" color={color}>
          {expiryMs > 0 ? t('expiresIn', { time: formatCountdown(expiryMs) }) : t('expired')}
        </ThemedText>
      </View>
      {resendMs > 0 ? (
        <ThemedText variant="secondary">
          {resendMs > MINUTE_MS
            ? t('resendInMinutes', { minutes: Math.ceil(resendMs / MINUTE_MS) })
            : t('resendInSeconds', { seconds: Math.ceil(resendMs / SECOND_MS) })}
        </ThemedText>
      ) : (
        <Button
          label={t('resend')}
          variant="link"
          size="compact"
          onPress={onResend}
          isBusy={isSending}
          style={styles.resend}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: targetSize.minimum,
    marginVertical: -spacing.sm,
  },
  expiry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  resend: { paddingHorizontal: 0 },
});
