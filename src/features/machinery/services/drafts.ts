import i18next from 'i18next';
import { inputLimits } from '../../../shared/api/inputLimits.generated';
import type { LocalFile } from '../../../shared/device/files';
import type { FormErrors } from '../../../shared/forms/useForm';
import { validateText } from '../../../shared/forms/validation';
import type { NewWrite } from '../../../shared/sync/WriteQueue';
import { createId } from '../../../shared/utils/ids';
import { getSiteDate } from '../../../shared/utils/siteTime';
import { validatePhotos } from '../../files';
import type { ListEntry } from '../../lists';
import type { InspectionItem, InspectionWrite } from './inspections';
import { getMachineKey, type Machine } from './machine';

export type ItemResult = InspectionItem['result'];

export interface DraftItem extends Omit<InspectionItem, 'result'> {
  result: ItemResult | null;
}

/** An inspection that is still on its author's phone. `id` becomes the inspection's id. */
export interface InspectionDraft extends Machine {
  id: string;
  startDate: string;
  items: DraftItem[];
  photos: LocalFile[];
  reinspectionOfId?: string;
}

/** A past inspection as `machine` supplies the checklist when its type is no longer listed. */
export function createDraft(
  machine: Machine & { items?: readonly InspectionItem[] },
  machineTypes: readonly ListEntry[],
  { startDate, reinspectionOfId }: Pick<InspectionDraft, 'startDate' | 'reinspectionOfId'>,
): InspectionDraft {
  const { machineType, machineTypeTranslations, regNo, operatorUserId, items = [] } = machine;
  const checklist =
    machineTypes
      .find(type => type.name === machineType)
      ?.children.map(({ name, translations }) => ({ label: name, translations })) ?? items;
  return {
    id: createId(),
    startDate,
    machineType,
    machineTypeTranslations,
    regNo,
    operatorUserId,
    items: checklist.map(({ label, translations }) => ({
      label,
      translations,
      result: null,
      note: '',
    })),
    photos: [],
    reinspectionOfId,
  };
}

export function toCorrectionDraft({ body, files, refusalCode }: InspectionWrite): InspectionDraft {
  const { siteId: _siteId, photoIds: _photoIds, occurredAt, reinspectionOfId, ...fields } = body;
  return {
    ...fields,
    startDate: getSiteDate(occurredAt),
    photos: files,
    reinspectionOfId: refusalCode === 'invalid_reinspection' ? undefined : reinspectionOfId,
  };
}

export function countAnswers({ items }: InspectionDraft): number {
  return items.filter(item => item.result !== null).length;
}

function validateItem({ result, note }: DraftItem): string | undefined {
  if (result === null) {
    return i18next.t('machinery:validation.unanswered');
  }
  if (result === 'fail' && note.trim() === '') {
    return i18next.t('machinery:validation.failNote');
  }
  return validateText(note, inputLimits.InspectionItemInput.note);
}

/** The keys are `items.<index>` and `photos`. */
export function validateDraft({ items, photos }: InspectionDraft): FormErrors {
  return {
    ...Object.fromEntries(items.map((item, index) => [`items.${index}`, validateItem(item)])),
    photos: validatePhotos(photos),
  };
}

function isAnswered(item: DraftItem): item is InspectionItem {
  return item.result !== null;
}

/** `draft` must be valid. Writes of one machine are ordered, so a failure precedes its reinspection. */
export function toInspectionWrite(
  { startDate: _startDate, photos, items, ...fields }: InspectionDraft,
  siteId: string,
  occurredAt: string,
): NewWrite<'/machine-inspections'> {
  return {
    body: {
      ...fields,
      siteId,
      occurredAt,
      items: items.filter(isAnswered),
      photoIds: photos.map(photo => photo.id),
    },
    recordType: 'machineInspection',
    files: photos,
    sequenceKey: `machine:${getMachineKey(fields)}`,
  };
}
