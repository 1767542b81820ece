import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Pill } from '../../../shared/components/Pill';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useToday } from '../../../shared/sync/useServerTime';
import { colors, spacing } from '../../../shared/theme';
import { formatDate, formatTime } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import type { OwnStatus } from '../services/ownStatus';
import { useOwnStatus } from '../viewmodels/useOwnStatus';

function ShiftSummary({ status, shift, health }: OwnStatus): ReactNode {
  const { t } = useTranslation('attendance');
  const isToday = shift?.date === useToday();
  const times =
    shift &&
    joinDetails(
      t(isToday ? 'home.checkedInAt' : 'home.checkedInYesterdayAt', {
        time: formatTime(shift.checkInAt),
      }),
      shift.checkOutAt && t('home.checkedOutAt', { time: formatTime(shift.checkOutAt) }),
    );
  return (
    <View>
      <View style={styles.line}>
        <ThemedText variant="secondary" color={colors.onDarkSecondary}>
          {t('home.today')}
        </ThemedText>
        <ThemedText variant="secondary" color={colors.onDarkSecondary}>
          {times}
        </ThemedText>
      </View>
      <View style={styles.line}>
        <ThemedText variant="title" color={colors.onDark}>
          {t(`status.${status}`)}
        </ThemedText>
        {health === 'normal' && <Pill tone="success" icon="check" label={t('home.healthNormal')} />}
        {health && health !== 'normal' && (
          <Pill tone="danger" icon="flag" label={t(`flags.${health}`)} />
        )}
      </View>
    </View>
  );
}

export function WorkerStatusPanel(): ReactNode {
  const { t } = useTranslation('attendance');
  const navigation = useStackNavigation();
  const ownStatus = useOwnStatus();
  const { status, checkInOffer, canCheckOut, hasScanInReview, missedCheckOutDate } = ownStatus;
  const openCheckIn = (): void => navigation.navigate('CheckIn');
  const checkOutButton = canCheckOut && (
    <Button
      label={t('actions.checkOut')}
      icon="log-out"
      variant={status === 'onSite' ? 'light' : 'translucent'}
      onPress={() => navigation.navigate('CheckOut')}
    />
  );
  return (
    <>
      <ShiftSummary {...ownStatus} />
      {hasScanInReview && <Notice tone="warning" icon="clock" text={t('home.inReview')} />}
      {missedCheckOutDate && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          text={t('home.noCheckOut', { date: formatDate(missedCheckOutDate, 'short') })}
        />
      )}
      {status === 'onSite' && checkOutButton}
      {checkInOffer === 'first' && (
        <Button
          label={t('actions.checkIn')}
          icon="maximize"
          variant="light"
          onPress={openCheckIn}
        />
      )}
      {status !== 'onSite' && checkOutButton}
      {checkInOffer === 'again' && (
        <Button
          label={t('actions.checkInAgain')}
          variant="translucent"
          size="compact"
          onPress={openCheckIn}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
