import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-qr-code';
import { Button } from '../../../shared/components/Button';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { StateMessage } from '../../../shared/components/StateMessage';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useNow } from '../../../shared/sync/useServerTime';
import { colors, radius, spacing } from '../../../shared/theme';
import { formatCountdown, SECOND_MS } from '../../../shared/utils/siteTime';
import { useAction } from '../../../shared/utils/useAction';
import { findCurrentCode, getRemainingMs, QR_WINDOW_MS } from '../services/siteCodes';
import { useSiteCodes } from '../viewmodels/useSiteCodes';

const MAX_CODE_SIZE = 360;
/** The screen's padding and the code's quiet zone, on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.lg + spacing.xxxl);

/** Encoding is too slow to repeat on each tick of the countdown. */
const MemoizedQrCode = memo(QRCode);

export function SiteCodeCard(): ReactNode {
  const { t } = useTranslation(['attendance', 'common']);
  const { codes, errorCode, downloadCodes } = useSiteCodes();
  const retry = useAction(downloadCodes);
  const now = useNow(SECOND_MS);
  const size = Math.min(MAX_CODE_SIZE, useWindowDimensions().width - HORIZONTAL_INSET);
  const code = findCurrentCode(codes, now);

  if (!code) {
    return (
      <View style={[styles.card, styles.placeholder]}>
        {errorCode ? (
          <StateMessage
            icon="wifi-off"
            tone="warning"
            title={t('siteCode.unavailableTitle')}
            message={t('siteCode.unavailableHelp')}
          >
            <Button
              label={t('common:retry')}
              icon="refresh-cw"
              onPress={retry.run}
              isBusy={retry.isRunning}
            />
          </StateMessage>
        ) : (
          <ActivityIndicator size="large" color={colors.action} aria-label={t('common:loading')} />
        )}
      </View>
    );
  }
  const remainingMs = getRemainingMs(code, now);
  const countdown = t('siteCode.countdown', { time: formatCountdown(remainingMs) });
  return (
    <View style={[styles.card, styles.filled]}>
      <View accessible role="img" aria-label={t('siteCode.imageLabel')} style={styles.code}>
        <MemoizedQrCode value={code.payload} size={size} level="M" />
      </View>
      <View style={[styles.countdown, { width: size }]}>
        <ProgressBar
          value={remainingMs}
          max={QR_WINDOW_MS}
          label={countdown}
          color={colors.action}
          isOnLight
        />
        <ThemedText variant="label" color={colors.textSecondary} align="center">
          {countdown}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.dialog, backgroundColor: colors.card },
  placeholder: { minHeight: MAX_CODE_SIZE, justifyContent: 'center' },
  filled: { alignItems: 'center', paddingBottom: spacing.xl },
  code: { paddingTop: spacing.xxxl, paddingBottom: spacing.xxl },
  countdown: { gap: spacing.md },
});
