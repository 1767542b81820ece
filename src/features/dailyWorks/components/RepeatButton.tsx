import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatChosenDate } from '../../../shared/utils/siteTime';
import { useRepeatWorks } from '../viewmodels/useRepeatWorks';

/** Renders nothing when the previous work day has no work left to repeat. */
export function RepeatButton(): ReactNode {
  const { t } = useTranslation('dailyWorks');
  const today = useToday();
  const { offer, repeat } = useRepeatWorks();
  if (!offer) {
    return null;
  }
  return (
    <Button
      label={t('repeat', { date: formatChosenDate(offer.date, today), count: offer.workCount })}
      icon="repeat"
      variant="link"
      size="compact"
      onPress={repeat.run}
      isBusy={repeat.isRunning}
    />
  );
}
