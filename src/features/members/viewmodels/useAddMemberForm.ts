import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../shared/api/ApiError';
import { useToast } from '../../../shared/components/Toast';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { validateChoice } from '../../../shared/forms/validation';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useRecords } from '../../../shared/sync/useRecords';
import { createId } from '../../../shared/utils/ids';
import { toSearchKey } from '../../../shared/utils/text';
import {
  HEALTH_CONSENT_VERSION,
  toProfileInput,
  toProfileValues,
  validateName,
  type ProfileValues,
} from '../../profile';

interface AddMemberValues extends ProfileValues {
  /** Null until the administrator answers. */
  hasHealthConsent: boolean | null;
}

export function useAddMemberForm(): { form: Form<AddMemberValues>; isNameTaken: boolean } {
  const { t } = useTranslation('members');
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { api, cache, feed } = useUserServices();
  const { siteId } = useSite();
  const [id] = useState(createId);

  async function saveMember(values: AddMemberValues): Promise<void> {
    const healthConsentVersion = values.hasHealthConsent ? HEALTH_CONSENT_VERSION : null;
    try {
      const member = await api.post('/members', {
        body: { id, siteId, healthConsentVersion, ...toProfileInput(values) },
      });
      await cache.saveRecords('member', [member]);
    } catch (error) {
      if (getErrorCode(error) !== 'duplicate_id') {
        throw error;
      }
      // An earlier attempt was saved and its response was lost.
      await feed.pullSite(siteId);
    }
  }

  const form = useForm<AddMemberValues>({
    draftName: 'addMember',
    initialValues: { ...toProfileValues(), hasHealthConsent: null },
    validateValues: values => ({
      ...validateName(values),
      hasHealthConsent: validateChoice(values.hasHealthConsent),
    }),
    async onSubmit(values) {
      await saveMember(values);
      showToast(
        t('add.done', { name: cache.getRecord(siteId, 'member', id)?.name ?? values.name }),
      );
      navigation.goBack();
    },
  });
  const nameKey = toSearchKey(form.values.name);
  const hasSameName = useRecords('member').some(
    member => member.id !== id && !member.removedAt && toSearchKey(member.name) === nameKey,
  );
  return { form, isNameTaken: nameKey !== '' && hasSameName };
}
