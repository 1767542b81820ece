import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/Toast';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useApi, useSession, useSignedInState } from '../../../shared/session/SessionContext';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from '../services/inviteCodes';

interface JoinSiteViewModel {
  form: Form<{ code: string }>;
  /** Why the code in the field is invalid or was refused. */
  codeError?: string;
  /** Why the request failed, when the code is not the cause. */
  requestError?: string;
  changeCode(text: string): void;
}

export function useJoinSiteViewModel(): JoinSiteViewModel {
  const { t } = useTranslation('invites');
  const api = useApi();
  const session = useSession();
  const showToast = useToast();
  const navigation = useStackNavigation();
  const currentMembership = useSignedInState()?.membership;
  const [submittedCode, setSubmittedCode] = useState<string>();

  const form = useForm({
    draftName: 'joinSite',
    initialValues: { code: '' },
    validateValues: ({ code }) => ({
      code: code.length < INVITE_CODE_LENGTH ? t('join.incomplete') : undefined,
    }),
    async onSubmit({ code }) {
      setSubmittedCode(code);
      const { siteId, siteName, role } = await api.post('/memberships', {
        body: { inviteCode: code },
      });
      showToast(t('join.joined', { site: siteName }));
      if (currentMembership?.siteId === siteId && currentMembership.role === role) {
        navigation.popToTop();
      } else {
        await session.refreshAccount({
          siteId,
          destination: role === 'worker' ? { name: 'Profile' } : undefined,
        });
      }
    },
  });

  const isCodeRefused = form.errorCode === 'unknown_invite' || form.errorCode === 'invite_expired';
  const refusal =
    isCodeRefused && submittedCode === form.values.code ? form.errorMessage : undefined;
  return {
    form,
    codeError: form.errors.code ?? refusal,
    requestError: isCodeRefused ? undefined : form.errorMessage,
    changeCode: text => form.updateValues({ code: normalizeInviteCode(text) }),
  };
}
