import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../../shared/api/inputLimits.generated';
import { useToast } from '../../../shared/components/Toast';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { validateText } from '../../../shared/forms/validation';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useUserServices } from '../../../shared/session/SessionContext';
import { useRecord } from '../../../shared/sync/useRecords';
import type { HealthFlag } from '../services/types';

export const FOLLOW_UP_LIMIT = inputLimits.HealthFollowUpInput.note;

export function useFollowUpViewModel(flagId: string): {
  flag?: HealthFlag;
  form: Form<{ note: string }>;
} {
  const { t } = useTranslation('attendance');
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { api, cache } = useUserServices();
  const form = useForm({
    draftName: `healthFollowUp_${flagId}`,
    initialValues: { note: '' },
    validateValues: ({ note }) => ({ note: validateText(note, FOLLOW_UP_LIMIT) }),
    async onSubmit(body) {
      const flag = await api.post('/health-flags/{id}/follow-up', { params: { id: flagId }, body });
      await cache.saveRecords('healthFlag', [flag]);
      showToast(t('followUp.saved'));
      navigation.goBack();
    },
  });
  return { flag: useRecord('healthFlag', flagId), form };
}
