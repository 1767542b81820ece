import { createId } from '../src/shared/utils/ids';

export function createDocumentFields(fields = {}) {
  return {
    id: createId(),
    kind: 'tbm',
    status: 'signing',
    date: '2027-01-11',
    authorId: createId(),
    createdAt: '2027-01-10T22:00:00+00:00',
    dailyWorkId: createId(),
    copy: {
      workType: 'Reinforcement',
      detailType: 'Rebar work',
      sources: [],
      trainingContent: 'Clip on at the slab edge',
      sections: [],
      riskRows: [
        { id: 'low', hazard: 'Tie wire in the eye', level: 1, control: 'Safety glasses' },
        { id: 'medium', hazard: 'Dropped rebar bundle', level: 3, control: 'Two-point sling' },
        { id: 'high', hazard: 'Fall from the slab edge', level: 5, control: 'Guardrail' },
      ],
    },
    title: 'Rebar work',
    description: '',
    location: 'Tower 102',
    startsAt: '2027-01-10T22:00:00+00:00',
    endsAt: null,
    leaderId: createId(),
    leaderName: 'Lee Sujin',
    leaderOrganization: '',
    leaderPosition: '',
    keyRiskRowId: null,
    controlChecks: [],
    inspectionResult: '',
    notes: '',
    photoIds: [],
    draftAttendeeIds: [],
    attendeeCount: 1,
    contentSha256: 'a'.repeat(64),
    requestedAt: '2027-01-10T22:05:00+00:00',
    lockedAt: null,
    lockedByName: null,
    ...fields,
  };
}

export function createRequestFields(document, fields = {}) {
  return {
    docId: document.id,
    docKind: document.kind,
    docDate: document.date,
    docTitle: document.title,
    userId: createId(),
    userName: 'Kim Minsu',
    crew: null,
    signerRole: 'attendee',
    status: 'pending',
    isLate: false,
    requestedAt: document.requestedAt,
    requestedByName: 'Lee Sujin',
    remindedAt: null,
    signature: null,
    ...fields,
  };
}
