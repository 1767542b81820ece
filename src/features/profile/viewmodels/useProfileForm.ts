import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/Toast';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useOwnMember } from '../../../shared/sync/useRecords';
import { useSiteList } from '../../lists';
import {
  toProfileInput,
  toProfileValues,
  validateJobs,
  validateName,
  type ProfileValues,
} from '../services/profileValues';

export function useProfileForm(): Form<ProfileValues> {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { api, cache } = useUserServices();
  const { siteId, role } = useSite();
  const jobs = useSiteList('jobs');
  return useForm({
    draftName: 'profile',
    initialValues: toProfileValues(useOwnMember()),
    validateValues: values => ({
      ...validateName(values),
      ...(role === 'worker' && validateJobs(values, jobs)),
    }),
    async onSubmit(values) {
      await cache.saveRecords('member', [
        await api.put('/profile', { body: { siteId, ...toProfileInput(values) } }),
      ]);
      showToast(t('saved'));
      navigation.goBack();
    },
  });
}
