import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../shared/api/ApiError';
import { useToast } from '../../../shared/components/Toast';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useUserServices } from '../../../shared/session/SessionContext';
import { toProfileInput, toProfileValues, validateName, type ProfileValues } from '../../profile';
import type { Member } from '../services/memberFilters';

export function useEditMemberForm(member: Member): Form<ProfileValues> {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { api, cache, feed } = useUserServices();
  const { id, siteId } = member;
  const [version, setVersion] = useState(member.version);

  return useForm({
    draftName: `member_${id}`,
    initialValues: toProfileValues(member),
    validateValues: validateName,
    async onSubmit(values) {
      try {
        const saved = await api.put('/members/{id}/profile', {
          params: { id },
          body: { version, ...toProfileInput(values) },
        });
        await cache.saveRecords('member', [saved]);
      } catch (error) {
        // The administrator is told of the conflict, so the next save overwrites the other change.
        if (getErrorCode(error) === 'stale_version') {
          await feed.pullSite(siteId);
          setVersion(cache.getRecord(siteId, 'member', id)?.version ?? version);
        }
        throw error;
      }
      showToast(t('saved'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
}
