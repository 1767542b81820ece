import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../shared/api/ApiError';
import { useToast } from '../../../shared/components/Toast';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useUserServices } from '../../../shared/session/SessionContext';
import { toProfileInput, toProfileValues, validateName, type ProfileValues } from '../../profile';
import type { Member } from '../services/memberFilters';

/** The draft holds the `version` that it is based on, so an old draft cannot overwrite unnoticed. */
type EditMemberValues = ProfileValues & { version: number };

export function useEditMemberForm(member: Member): Form<EditMemberValues> {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { api, cache, feed } = useUserServices();
  const { id, siteId } = member;

  const form = useForm<EditMemberValues>({
    draftName: `member_${id}`,
    initialValues: { ...toProfileValues(member), version: member.version },
    validateValues: validateName,
    async onSubmit({ version, ...values }) {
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
          form.updateValues({ version: cache.getRecord(siteId, 'member', id)?.version ?? version });
        }
        throw error;
      }
      showToast(t('saved'));
      navigation.goBack();
    },
  });
  return form;
}
