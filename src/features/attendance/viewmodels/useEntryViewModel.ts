import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../shared/api/ApiError';
import { inputLimits } from '../../../shared/api/inputLimits.generated';
import { useToast } from '../../../shared/components/Toast';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { validateText } from '../../../shared/forms/validation';
import { useStackNavigation, type RouteParams } from '../../../shared/navigation/routes';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useRecords } from '../../../shared/sync/useRecords';
import { useServerClock } from '../../../shared/sync/useServerTime';
import {
  getInitialFields,
  isAnswerRequired,
  submitEntry,
  validateEntry,
  type EntryFields,
  type EntryTarget,
} from '../services/manualEntry';

export const REASON_LIMIT = inputLimits.AttendanceCorrectionInput.reason;

interface EntryValues {
  /** Only the changed fields, so that another person's change to the others shows through. */
  edits: Partial<EntryFields>;
  reason: string;
  /** The record's version at the first change. */
  baseVersion: number | null;
}

interface EntryViewModel {
  workerName: string;
  hasConsent: boolean;
  isAnswerRequired: boolean;
  fields: EntryFields;
  form: Form<EntryValues>;
  updateFields(changes: Partial<EntryFields>): void;
  updateReason(reason: string): void;
}

export function useEntryViewModel({
  userId,
  date,
  mode,
}: RouteParams['AttendanceEntry']): EntryViewModel {
  const { t } = useTranslation('attendance');
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { api, cache, feed } = useUserServices();
  const { siteId } = useSite();
  const getNow = useServerClock();
  const [openedAt] = useState(getNow);
  const member = useRecords('member').find(candidate => candidate.userId === userId);
  const record = useRecords('attendance').find(
    candidate => candidate.userId === userId && candidate.date === date,
  );
  const hasConsent = !!member?.healthConsentAt;
  const target: EntryTarget = { mode, siteId, userId, date, record, hasConsent };
  const getFields = ({ edits }: EntryValues): EntryFields => ({
    ...getInitialFields(target, openedAt),
    ...getPermittedEdits(edits),
  });

  /** A draft can hold answers from before the worker withdrew consent. */
  function getPermittedEdits(edits: Partial<EntryFields>): Partial<EntryFields> {
    const { health, injury, ...times } = edits;
    return hasConsent ? edits : times;
  }

  const form: Form<EntryValues> = useForm<EntryValues>({
    draftName: `attendanceEntry_${mode}_${userId}_${date}`,
    initialValues: { edits: {}, reason: '', baseVersion: null },
    validateValues: values => ({
      ...validateEntry(target, getFields(values), getNow()),
      reason: validateText(values.reason, REASON_LIMIT),
    }),
    async onSubmit(values) {
      try {
        const submission = {
          ...values,
          edits: getPermittedEdits(values.edits),
          fields: getFields(values),
        };
        await cache.saveRecords('attendance', [await submitEntry(api, target, submission)]);
      } catch (error) {
        if (getErrorCode(error) === 'stale_version') {
          await feed.pullSite(siteId);
          form.updateValues({ baseVersion: null });
        }
        throw error;
      }
      showToast(t('entry.saved'));
      navigation.goBack();
    },
  });

  function updateValues(getChanges: (values: EntryValues) => Partial<EntryValues>): void {
    form.updateValues(values => ({
      ...getChanges(values),
      baseVersion: values.baseVersion ?? record?.version ?? null,
    }));
  }

  return {
    workerName: member?.name || record?.workerName || '',
    hasConsent,
    isAnswerRequired: isAnswerRequired(target, getNow()),
    fields: getFields(form.values),
    form,
    updateFields: changes => updateValues(({ edits }) => ({ edits: { ...edits, ...changes } })),
    updateReason: reason => updateValues(() => ({ reason })),
  };
}
