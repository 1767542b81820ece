import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../shared/api/ApiError';
import { useToast } from '../../../shared/components/Toast';
import type { SelectOption } from '../../../shared/forms/SelectField';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useRecord } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { createId } from '../../../shared/utils/ids';
import { useSiteList } from '../../lists';
import { useWorkPlans } from '../../webDocuments';
import {
  createWorkFormValues,
  getPlanOptions,
  validateWorkForm,
  type WorkFormValues,
} from '../services/workForm';
import type { DailyWork } from '../services/works';

interface DailyWorkFormViewModel {
  date: string;
  work?: DailyWork;
  form: Form<WorkFormValues>;
  planOptions: SelectOption[];
  selectWorkType(workType: string): void;
  deleteWork(): Promise<void>;
}

export function useDailyWorkFormViewModel(dailyWorkId?: string): DailyWorkFormViewModel {
  const { t } = useTranslation(['dailyWorks', 'common']);
  const { api, cache, feed } = useUserServices();
  const { siteId } = useSite();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const today = useToday();
  const workTypes = useSiteList('workTypes');
  // One id per visit, so that a retry after a lost response cannot add a second work.
  const [id] = useState(() => dailyWorkId ?? createId());
  const work = useRecord('dailyWork', dailyWorkId);
  const date = work?.date ?? today;
  const planOptions = getPlanOptions(useWorkPlans(date), work);

  /** A draft can name a plan that has since expired; it then counts as not chosen. */
  function dropInvalidPlan(values: WorkFormValues): WorkFormValues {
    const isOffered = planOptions.some(option => option.value === values.workPlanId);
    return isOffered ? values : { ...values, workPlanId: '' };
  }

  async function pullVersion(): Promise<number | undefined> {
    await feed.pullSite(siteId);
    return cache.getRecord(siteId, 'dailyWork', id)?.version;
  }

  async function updateWork(body: WorkFormValues): Promise<DailyWork> {
    try {
      return await api.put('/daily-works/{id}', { params: { id }, body });
    } catch (error) {
      if (getErrorCode(error) === 'stale_version') {
        form.updateValues({ version: (await pullVersion()) ?? body.version });
      }
      throw error;
    }
  }

  async function createWork({ version, ...fields }: WorkFormValues): Promise<DailyWork> {
    try {
      return await api.post('/daily-works', { body: { ...fields, id, siteId, date } });
    } catch (error) {
      if (getErrorCode(error) !== 'duplicate_id') {
        throw error;
      }
      // An earlier attempt arrived and its response was lost.
      return updateWork({ ...fields, version: (await pullVersion()) ?? version });
    }
  }

  const form: Form<WorkFormValues> = useForm({
    draftName: `dailyWork_${dailyWorkId ?? 'new'}`,
    initialValues: createWorkFormValues(work),
    validateValues: values => validateWorkForm(dropInvalidPlan(values)),
    async onSubmit(values) {
      const saved = await (dailyWorkId ? updateWork(values) : createWork(values));
      await cache.saveRecords('dailyWork', [saved]);
      showToast(t('common:saved'));
      navigation.goBack();
    },
  });

  return {
    date,
    work,
    form: { ...form, values: dropInvalidPlan(form.values) },
    planOptions,
    selectWorkType(workType) {
      const details = workTypes.find(entry => entry.name === workType)?.children ?? [];
      // With at most one detailed type there is nothing to choose.
      const detailType = details.length > 1 ? '' : (details[0]?.name ?? workType);
      form.updateValues({ workType, detailType });
    },
    async deleteWork() {
      await api.delete('/daily-works/{id}', { params: { id } });
      await feed.pullSite(siteId);
      form.discardDraft();
      showToast(t('deleted'));
      navigation.goBack();
    },
  };
}
