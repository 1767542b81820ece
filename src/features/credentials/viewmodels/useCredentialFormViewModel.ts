import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { uploadFile } from '../../../shared/api/uploadFile';
import { useToast } from '../../../shared/components/Toast';
import { useDevice } from '../../../shared/device/DeviceContext';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useRecords } from '../../../shared/sync/useRecords';
import { useDiscardFiles } from '../../files';
import {
  getSavedFileId,
  saveCredential,
  validateCredential,
  type CredentialKind,
  type CredentialValues,
} from '../services/credentials';

interface CredentialFormViewModel {
  form: Form<CredentialValues>;
  /** Undefined for the user's own credential. */
  holderName?: string;
  savedFileId: string | null;
  isDeleting: boolean;
  setIsDeleting(isDeleting: boolean): void;
  deleteCredential(): Promise<void>;
}

export function useCredentialFormViewModel(
  kind: CredentialKind,
  holderId?: string,
): CredentialFormViewModel {
  const { t } = useTranslation(['credentials', 'common']);
  const navigation = useStackNavigation();
  const showToast = useToast();
  const discardFiles = useDiscardFiles();
  const { fileStore } = useDevice();
  const { api, cache } = useUserServices();
  const { siteId, userId: ownUserId } = useSite();
  const userId = holderId ?? ownUserId;
  const member = useRecords('member').find(record => record.userId === userId);
  const [isDeleting, setIsDeleting] = useState(false);
  const savedFileId = getSavedFileId(member, kind);

  function closeForm({ newFile }: CredentialValues, toastText: string): void {
    discardFiles(newFile ? [newFile] : []);
    showToast(toastText);
    navigation.goBack();
  }

  const form = useForm<CredentialValues>({
    draftName: `credential_${kind}_${userId}`,
    initialValues: {
      newFile: null,
      licenseNo: member?.licenseNo ?? '',
      licenseExpiry: member?.licenseExpiry ?? '',
    },
    validateValues: values => validateCredential(kind, values, savedFileId),
    async onSubmit(values) {
      if (values.newFile && values.newFile.id !== savedFileId) {
        await uploadFile(api, fileStore, siteId, values.newFile);
      }
      const fileId = values.newFile?.id ?? savedFileId ?? '';
      await cache.saveRecords('member', [
        await saveCredential(api, kind, { siteId, userId, fileId }, values),
      ]);
      closeForm(values, t('common:saved'));
    },
  });

  return {
    form,
    holderName: userId === ownUserId ? undefined : member?.name,
    savedFileId,
    isDeleting,
    setIsDeleting,
    async deleteCredential() {
      await cache.saveRecords('member', [
        await api.delete(`/credentials/${kind}`, { query: { siteId, userId } }),
      ]);
      form.discardDraft();
      closeForm(form.values, t('deleted'));
    },
  };
}
