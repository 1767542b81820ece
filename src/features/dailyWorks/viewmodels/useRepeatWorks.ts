import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/Toast';
import { translateError } from '../../../shared/i18n/errorMessages';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useRecords } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { useAction, type Action } from '../../../shared/utils/useAction';
import { useWorkPlans } from '../../webDocuments';
import { findRepeatOffer, type RepeatOffer } from '../services/works';

export function useRepeatWorks(): { offer?: RepeatOffer; repeat: Action<[]> } {
  const { t } = useTranslation('dailyWorks');
  const { api, cache } = useUserServices();
  const { siteId } = useSite();
  const showToast = useToast();
  const today = useToday();
  const validPlanIds = useWorkPlans(today).map(plan => plan.id);

  const repeat = useAction(async () => {
    try {
      const { items, skippedCount } = await api.post('/daily-works/repeat', {
        body: { siteId, date: today },
      });
      await cache.saveRecords('dailyWork', items);
      const counts = { count: items.length, skippedCount };
      showToast(skippedCount > 0 ? t('repeatedWithSkipped', counts) : t('repeated', counts));
    } catch (error) {
      showToast(translateError(error), 'error');
    }
  });

  return { offer: findRepeatOffer(useRecords('dailyWork'), validPlanIds, today), repeat };
}
