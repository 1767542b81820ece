import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../shared/api/ApiError';
import { uploadFile } from '../../../shared/api/uploadFile';
import { useToast } from '../../../shared/components/Toast';
import { useDevice } from '../../../shared/device/DeviceContext';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useRecord, useRecords } from '../../../shared/sync/useRecords';
import { isBeforeSnapshot, useToday } from '../../../shared/sync/useServerTime';
import { useDiscardFiles } from '../../files';
import type { SignedDocument } from '../../signatures';
import {
  createDraftValues,
  getEndTime,
  toDraftInput,
  validateDraft,
  type DraftValues,
} from '../services/draftValues';
import { selectMembers, type Member } from '../services/members';
import { getDraftName } from './useDraftValues';

type Intent = 'save' | 'request';
type DialogName = 'request' | 'delete' | 'refreshCopy';

interface DraftEditorViewModel {
  form: Form<DraftValues>;
  /** The chosen attendees who are still members. */
  attendees: Member[];
  leader?: Member;
  isWorkDeleted: boolean;
  canDelete: boolean;
  runningIntent?: Intent;
  submitDraft(intent: Intent): Promise<void>;
  dialog?: DialogName;
  setDialog(dialog?: DialogName): void;
  /** With `durationMinutes`, first saves the end time that follows from it. */
  requestSignatures(durationMinutes?: number): Promise<void>;
  refreshCopy(): Promise<void>;
  deleteDraft(): Promise<void>;
}

export function useDraftEditorViewModel(document: SignedDocument): DraftEditorViewModel {
  const { t } = useTranslation(['signedDocuments', 'common']);
  const navigation = useStackNavigation();
  const showToast = useToast();
  const discardFiles = useDiscardFiles();
  const { fileStore } = useDevice();
  const { api, cache, feed } = useUserServices();
  const { siteId, userId } = useSite();
  const today = useToday();
  const work = useRecord('dailyWork', document.dailyWorkId);
  const allMembers = useRecords('member');
  const members = useMemo(() => selectMembers(allMembers), [allMembers]);
  const intentRef = useRef<Intent>('request');
  const [dialog, setDialog] = useState<DialogName>();
  /** The version that the administrator saved, and that the confirmation is about. */
  const [savedVersion, setSavedVersion] = useState(document.version);
  const params = { id: document.id };

  function selectAttendees({ attendeeIds }: DraftValues): Member[] {
    const selectedIds = new Set(attendeeIds);
    return members.filter(member => selectedIds.has(member.userId));
  }

  function findLeader({ leaderId }: DraftValues): Member | undefined {
    return members.find(member => member.userId === leaderId);
  }

  function omitFormerMembers(values: DraftValues): DraftValues {
    return { ...values, attendeeIds: selectAttendees(values).map(member => member.userId) };
  }

  /** After a stale edit, the typed values are based on the newest version, so the next save applies. */
  async function rebaseValues(): Promise<void> {
    await feed.pullSite(siteId);
    form.updateValues({
      version: (cache.getRecord(siteId, 'signedDocument', document.id) ?? document).version,
    });
  }

  /** Resolves to the saved version. */
  async function sendValues(values: DraftValues): Promise<number> {
    const saved = await api.put('/signed-documents/{id}', {
      params,
      body: toDraftInput(document, values),
    });
    await cache.saveRecords('signedDocument', [saved]);
    setSavedVersion(saved.version);
    return saved.version;
  }

  async function saveDraft(values: DraftValues): Promise<void> {
    for (const photo of values.photos) {
      await uploadFile(api, fileStore, siteId, photo);
    }
    try {
      await sendValues(omitFormerMembers(values));
    } catch (error) {
      if (getErrorCode(error) === 'stale_version') {
        await rebaseValues();
      }
      throw error;
    }
    discardFiles(values.photos);
    if (intentRef.current === 'request') {
      setDialog('request');
    } else {
      showToast(t('common:draftSaved'));
      navigation.goBack();
    }
  }

  const form: Form<DraftValues> = useForm({
    draftName: getDraftName(document.id),
    initialValues: createDraftValues(document),
    validateValues: values => ({
      ...validateDraft(document, omitFormerMembers(values), intentRef.current === 'request'),
      leaderId: findLeader(values) ? undefined : t('formerLeader'),
    }),
    onSubmit: saveDraft,
  });

  return {
    form,
    attendees: selectAttendees(form.values),
    leader: findLeader(form.values),
    isWorkDeleted: document.kind === 'tbm' && !work && !isBeforeSnapshot(document.date, today),
    canDelete: document.authorId === userId,
    runningIntent: form.isSubmitting ? intentRef.current : undefined,
    submitDraft(intent) {
      if (!form.isSubmitting) {
        intentRef.current = intent;
      }
      return form.submitForm();
    },
    dialog,
    setDialog(nextDialog) {
      if (dialog === 'request') {
        // The values are saved, so the form continues from the server's record and its version.
        form.discardDraft();
      }
      setDialog(nextDialog);
    },
    async requestSignatures(durationMinutes) {
      const saved = { ...createDraftValues(document), version: savedVersion };
      const version = durationMinutes
        ? await sendValues({ ...saved, endTime: getEndTime(saved, durationMinutes) })
        : savedVersion;
      const body = { version };
      await cache.saveRecords('signedDocument', [
        await api.post('/signed-documents/{id}/request-signatures', { params, body }),
      ]);
      showToast(t('signaturesRequested'));
      await feed.pullSite(siteId);
    },
    async refreshCopy() {
      const body = { version: document.version };
      const refreshed = await api.post('/signed-documents/{id}/refresh-copy', { params, body });
      await cache.saveRecords('signedDocument', [refreshed]);
      form.updateValues({ version: refreshed.version, keyRiskRowId: null, controlChecks: [] });
    },
    async deleteDraft() {
      await api.delete('/signed-documents/{id}', { params });
      discardFiles(form.values.photos);
      form.discardDraft();
      navigation.goBack();
      await feed.pullSite(siteId);
    },
  };
}
