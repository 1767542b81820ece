import i18next from 'i18next';
import { inputLimits } from '../../../shared/api/inputLimits.generated';
import type { Schemas } from '../../../shared/api/types';
import type { LocalFile } from '../../../shared/device/files';
import type { FormErrors } from '../../../shared/forms/useForm';
import { validateChoice, validateText } from '../../../shared/forms/validation';
import {
  DAY_MS,
  formatTime,
  getSiteDate,
  getSiteInstant,
  HOUR_MS,
  MINUTE_MS,
} from '../../../shared/utils/siteTime';
import { rankRiskRows, type DocumentKind, type SignedDocument } from '../../signatures';

type DraftInput = Schemas['UpdateSignedDocumentInput'];

export const MEETING_KINDS = ['education', 'council', 'inspection'] as const;
export const TBM_MINUTE_OPTIONS = [10, 15, 20];
export const DRAFT_LIMITS = inputLimits.UpdateSignedDocumentInput;
/** An end time before the start is on the next day. A longer result is a mistyped time. */
const MAX_DURATION_MS = 12 * HOUR_MS;
const TEXT_FIELDS = [
  'title',
  'description',
  'location',
  'leaderOrganization',
  'leaderPosition',
  'inspectionResult',
  'notes',
] as const;
const REQUIRED_MEETING_TEXT_FIELDS: string[] = ['title', 'description', 'location'];

export type DraftTextFieldName = (typeof TEXT_FIELDS)[number];

export interface DraftValues extends Omit<DraftInput, 'startsAt' | 'endsAt'> {
  date: string;
  /** `HH:mm`, or empty. */
  startTime: string;
  endTime: string;
  /** Photos that are not uploaded yet; `photoIds` are the saved ones. */
  photos: LocalFile[];
}

export function isMeetingKind(kind: DocumentKind): boolean {
  return MEETING_KINDS.some(meetingKind => meetingKind === kind);
}

export function createDraftValues(document: SignedDocument): DraftValues {
  const { kind, startsAt, endsAt } = document;
  return {
    version: document.version,
    title: isMeetingKind(kind) ? document.title : '',
    description: document.description,
    location: document.location,
    date: startsAt ? getSiteDate(startsAt) : document.date,
    startTime: startsAt ? formatTime(startsAt) : '',
    endTime: endsAt ? formatTime(endsAt) : '',
    leaderId: document.leaderId,
    leaderOrganization: document.leaderOrganization,
    leaderPosition: document.leaderPosition,
    keyRiskRowId: document.keyRiskRowId,
    controlChecks: document.controlChecks,
    inspectionResult: document.inspectionResult,
    notes: document.notes,
    photoIds: document.photoIds,
    photos: [],
    attendeeIds: document.draftAttendeeIds,
  };
}

/** Returns undefined unless both times are set. */
export function getDurationMs({ date, startTime, endTime }: DraftValues): number | undefined {
  if (!startTime || !endTime) {
    return undefined;
  }
  return (
    (getSiteInstant(date, endTime).getTime() - getSiteInstant(date, startTime).getTime() + DAY_MS) %
    DAY_MS
  );
}

export function isMissingDuration({ kind, endsAt }: SignedDocument): boolean {
  return kind === 'tbm' && endsAt === null;
}

export function getEndTime({ date, startTime }: DraftValues, minutes: number): string {
  return formatTime(new Date(getSiteInstant(date, startTime).getTime() + minutes * MINUTE_MS));
}

/** The hazards in the ministry form's pre-work check. */
export function selectCheckedRows(
  document: SignedDocument,
  values: DraftValues,
): Schemas['RiskRow'][] {
  return rankRiskRows(document.copy.riskRows, values.keyRiskRowId).slice(
    0,
    DRAFT_LIMITS.controlChecks.max,
  );
}

function selectControlChecks(
  document: SignedDocument,
  values: DraftValues,
): DraftInput['controlChecks'] {
  return selectCheckedRows(document, values)
    .flatMap(row => values.controlChecks.filter(check => check.riskRowId === row.id))
    .map(check => (check.isApplied ? { ...check, action: '' } : check));
}

export function toDraftInput(document: SignedDocument, values: DraftValues): DraftInput {
  const { date, startTime, endTime, photos, ...fields } = values;
  const startsAt = startTime ? getSiteInstant(date, startTime) : undefined;
  const durationMs = getDurationMs(values);
  return {
    ...fields,
    startsAt: startsAt?.toISOString() ?? null,
    endsAt: startsAt && durationMs ? new Date(startsAt.getTime() + durationMs).toISOString() : null,
    keyRiskRowId: document.copy.riskRows.find(row => row.id === values.keyRiskRowId)?.id ?? null,
    controlChecks: selectControlChecks(document, values),
    photoIds: [...values.photoIds, ...photos.map(photo => photo.id)],
  };
}

/** With `isForSigning`, also requires what a document needs before it can be signed. */
export function validateDraft(
  document: SignedDocument,
  values: DraftValues,
  isForSigning: boolean,
): FormErrors {
  const isMeetingForSigning = isForSigning && isMeetingKind(document.kind);
  const errors: FormErrors = {};
  for (const field of TEXT_FIELDS) {
    const isRequired = isMeetingForSigning && REQUIRED_MEETING_TEXT_FIELDS.includes(field);
    errors[field] = validateText(values[field], {
      min: isRequired ? 1 : 0,
      max: DRAFT_LIMITS[field].max,
    });
  }
  for (const { riskRowId, isApplied, action } of selectControlChecks(document, values)) {
    errors[`action:${riskRowId}`] = validateText(action, {
      min: isForSigning && !isApplied ? 1 : 0,
      max: inputLimits.ControlCheckInput.action.max,
    });
  }
  const durationMs = getDurationMs(values);
  if (isMeetingForSigning || values.endTime) {
    errors.startTime = validateChoice(values.startTime);
    errors.endTime = validateChoice(values.endTime);
  }
  // The server takes a meeting's date from its start time.
  if (isMeetingKind(document.kind) && values.date !== document.date) {
    errors.startTime = validateChoice(values.startTime);
  }
  if (durationMs !== undefined && (durationMs === 0 || durationMs > MAX_DURATION_MS)) {
    errors.endTime = i18next.t('signedDocuments:endBeforeStart');
  }
  if (isForSigning && values.attendeeIds.length === 0) {
    errors.attendeeIds = i18next.t('signedDocuments:errors.attendees_required');
  }
  if (values.attendeeIds.length > DRAFT_LIMITS.attendeeIds.max) {
    errors.attendeeIds = i18next.t('signedDocuments:errors.too_many_attendees');
  }
  return errors;
}
