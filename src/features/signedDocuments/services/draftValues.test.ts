import { createDocumentFields } from '../../../../test/signedDocuments';
import { initializeI18n } from '../../../app/i18n';
import { createDraftValues, toDraftInput, validateDraft } from './draftValues';

const tbm = createDocumentFields({ status: 'draft' });

function createValues(changes, document = tbm) {
  return { ...createDraftValues(document), attendeeIds: ['attendee'], ...changes };
}

function listInvalidFields(document, changes, isForSigning = true) {
  const errors = validateDraft(document, createValues(changes, document), isForSigning);
  return Object.keys(errors).filter(field => errors[field]);
}

beforeAll(() => initializeI18n('en'));

it('requires only attendees of a TBM log', () => {
  expect(listInvalidFields(tbm, { attendeeIds: [] })).toEqual(['attendeeIds']);
});

it('requires the title, content, location and times of a meeting record', () => {
  const education = createDocumentFields({
    kind: 'education',
    title: '',
    location: '',
    startsAt: null,
  });

  expect(listInvalidFields(education, {})).toEqual([
    'title',
    'description',
    'location',
    'startTime',
    'endTime',
  ]);
});

it('requires a start time to save a meeting on another date', () => {
  const council = createDocumentFields({ kind: 'council', startsAt: null });

  expect(listInvalidFields(council, { date: '2027-01-12' }, false)).toEqual(['startTime']);
});

it('saves an incomplete draft', () => {
  expect(listInvalidFields(tbm, { attendeeIds: [] }, false)).toEqual([]);
});

it('puts an end after midnight on the next date', () => {
  const input = toDraftInput(tbm, createValues({ startTime: '23:50', endTime: '00:10' }));

  expect(input).toMatchObject({
    startsAt: '2027-01-11T14:50:00.000Z',
    endsAt: '2027-01-11T15:10:00.000Z',
  });
});

it('refuses an end that is shortly before the start', () => {
  expect(listInvalidFields(tbm, { startTime: '07:00', endTime: '06:50' })).toEqual(['endTime']);
});

it('requires the action for a control that is not in place', () => {
  const controlChecks = [{ riskRowId: 'high', isApplied: false, action: ' ' }];

  expect(listInvalidFields(tbm, { controlChecks })).toEqual(['action:high']);
});

it('omits a key hazard and checks that the copy no longer has', () => {
  const values = createValues({
    keyRiskRowId: 'removed',
    controlChecks: [{ riskRowId: 'removed', isApplied: true, action: '' }],
  });

  expect(toDraftInput(tbm, values)).toMatchObject({ keyRiskRowId: null, controlChecks: [] });
});
