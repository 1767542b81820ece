import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Vibration, View } from 'react-native';
import { colors, spacing } from '../theme';
import { joinDetails } from '../utils/text';
import { useAnnouncement } from '../utils/useAnnouncement';
import { Button } from './Button';
import { DarkScreen } from './containers/DarkScreen';
import { IconBadge } from './IconBadge';
import { Pill } from './Pill';
import { ThemedText } from './ThemedText';

const VIBRATION_MS = 80;

interface Props {
  title: string;
  /** `HH:mm`. */
  time: string;
  message?: string;
  /** The record is on the phone and has not reached the server. */
  isPending: boolean;
  doneLabel?: string;
  onDone(): void;
  children?: ReactNode;
}

/** The full-screen confirmation of a check-in, a check-out or a signature. */
export function ConfirmationView({
  title,
  time,
  message,
  isPending,
  doneLabel,
  onDone,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  useEffect(() => void Vibration.vibrate(VIBRATION_MS), []);
  useAnnouncement(joinDetails(title, isPending && t('pendingSync')));

  return (
    <DarkScreen footer={<Button label={doneLabel ?? t('done')} variant="light" onPress={onDone} />}>
      <View style={styles.summary}>
        <IconBadge icon="check" tone="success" shape="disc" size={120} />
        <ThemedText variant="title" color={colors.onDark} align="center" role="heading">
          {title}
        </ThemedText>
        <ThemedText variant="figure" color={colors.onDark} style={styles.time}>
          {time}
        </ThemedText>
        {isPending && <Pill tone="warning" icon="cloud-off" label={t('pendingSync')} />}
        {(isPending || message) && (
          <ThemedText color={colors.onDarkSecondary} align="center">
            {isPending ? t('pendingSyncHelp') : message}
          </ThemedText>
        )}
      </View>
      {children}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.lg },
  time: { fontSize: 56, lineHeight: 64 },
});
