import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ConfirmationView } from '../../../shared/components/ConfirmationView';
import { DarkScreen } from '../../../shared/components/containers/DarkScreen';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Banner } from '../../../shared/components/Notice';
import { ThemedText } from '../../../shared/components/ThemedText';
import { translateErrorCode } from '../../../shared/i18n/errorMessages';
import { colors, spacing } from '../../../shared/theme';
import { formatTime } from '../../../shared/utils/siteTime';
import { useAnnouncement } from '../../../shared/utils/useAnnouncement';
import { EmergencyCallButtons } from '../../calls';
import { isKeptByServer } from '../services/attendanceWrites';
import type { WriteResult } from '../viewmodels/useWriteResult';

interface Props {
  result: WriteResult;
  title: string;
  message?: string;
  /** What a worker who declared an illness or an injury must do now. */
  instruction?: string;
  onScanAgain?(): void;
  onDone(): void;
}

const REFUSAL_HELP_KEYS = {
  invalid_site_code: 'result.invalidCodeHelp',
  already_checked_in: 'result.reentryHelp',
  not_checked_in: 'result.reviewHelp',
} as const;

/** The full-screen outcome of a scan or a report: accepted, pending or refused. */
export function ResultView({
  result,
  title,
  message,
  instruction,
  onScanAgain,
  onDone,
}: Props): ReactNode {
  const { t } = useTranslation(['attendance', 'common']);
  const { occurredAt, isPending, refusalCode } = result;
  const refusal = refusalCode && translateErrorCode(refusalCode);
  useAnnouncement(refusal);
  const isAlerted = refusalCode
    ? isKeptByServer(refusalCode) && refusalCode !== 'health_consent_required'
    : !isPending;
  const banner = instruction && (
    <View style={styles.buttons}>
      <Banner
        tone="danger"
        icon="flag"
        title={instruction}
        message={t(isAlerted ? 'result.administratorsAlerted' : 'result.administratorsNotAlerted')}
      />
      {!isAlerted && <EmergencyCallButtons />}
    </View>
  );
  if (!refusalCode) {
    return (
      <ConfirmationView
        title={title}
        time={formatTime(occurredAt)}
        message={instruction ? undefined : message}
        isPending={isPending}
        onDone={onDone}
      >
        {banner}
      </ConfirmationView>
    );
  }

  const helpKey =
    REFUSAL_HELP_KEYS[refusalCode as keyof typeof REFUSAL_HELP_KEYS] ?? 'result.refusedHelp';
  const footer = (
    <View style={styles.buttons}>
      {onScanAgain && refusalCode === 'invalid_site_code' && (
        <Button label={t('result.scanAgain')} icon="maximize" onPress={onScanAgain} />
      )}
      <Button label={t('common:close')} variant="light" onPress={onDone} />
    </View>
  );
  return (
    <DarkScreen footer={footer}>
      <View style={styles.summary} role="alert">
        <IconBadge icon="x" tone="danger" shape="disc" size={120} />
        <ThemedText variant="title" color={colors.onDark} align="center" role="heading">
          {refusal}
        </ThemedText>
        <ThemedText color={colors.onDarkSecondary} align="center">
          {t(helpKey)}
        </ThemedText>
      </View>
      {banner}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.lg },
  buttons: { gap: spacing.md },
});
