import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/Toast';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useUserServices } from '../../../shared/session/SessionContext';
import { parsePhone } from '../../auth';
import type { Member } from '../services/memberFilters';

export function useMemberPhoneForm({ id }: Member): Form<{ phone: string }> {
  const { t } = useTranslation(['members', 'auth']);
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { api, cache } = useUserServices();

  return useForm({
    draftName: `memberPhone_${id}`,
    initialValues: { phone: '' },
    validateValues: ({ phone }) => ({
      phone: parsePhone(phone) ? undefined : t('auth:invalidPhone'),
    }),
    async onSubmit(body) {
      const saved = await api.put('/members/{id}/phone', { params: { id }, body });
      await cache.saveRecords('member', [saved]);
      showToast(t('addPhone.done'));
      navigation.goBack();
    },
  });
}
