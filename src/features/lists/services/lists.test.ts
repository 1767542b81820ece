import { initializeI18n } from '../../../app/i18n';
import { createChildValues, toEntryValues, upsertEntry, validateEntry } from './entryValues';
import { createLabelGetter, getListOptions } from './listLabels';

const REBAR = { name: '철근', translations: { en: 'Rebar' } };
const STRUCTURE = {
  name: '골조',
  translations: { en: 'Structure', zh: '主体' },
  children: [REBAR],
};
const CUSTOM = { name: '기타', translations: {}, children: [REBAR] };

beforeAll(() => initializeI18n('en'));

describe('labels', () => {
  it.each([
    ['zh', '골조', '主体'],
    ['ko', '골조', '골조'],
    ['vi', '철근', 'Rebar'],
    ['vi', '기타', '기타'],
    ['en', '삭제됨', '삭제됨'],
  ])('in %s labels %s as %s', (language, name, expected) => {
    expect(createLabelGetter([STRUCTURE, CUSTOM], language)(name)).toBe(expected);
  });

  it("offers a parent's children with their Korean names as values", () => {
    expect(getListOptions([STRUCTURE], 'en', '골조')).toEqual([{ value: '철근', label: 'Rebar' }]);
  });

  it('offers no children before a parent is chosen', () => {
    expect(getListOptions([STRUCTURE], 'en', '')).toEqual([]);
  });
});

describe('editing', () => {
  it('keeps the index of a renamed entry, and drops a blank translation', () => {
    const values = toEntryValues(1, STRUCTURE);
    values.entry = { ...values.entry, name: ' 골조  공사 ', zh: ' ' };

    expect(upsertEntry([STRUCTURE, CUSTOM], '골조', values)).toEqual([
      { name: '골조 공사', translations: { en: 'Structure' }, children: [REBAR] },
      CUSTOM,
    ]);
  });

  it('appends an edit whose entry another administrator deleted', () => {
    expect(upsertEntry([CUSTOM], '골조', toEntryValues(1, STRUCTURE))).toEqual([CUSTOM, STRUCTURE]);
  });

  it("rejects another entry's name in another Unicode form", () => {
    const values = toEntryValues(1, { ...STRUCTURE, name: '기타 '.normalize('NFD') });

    expect(validateEntry('jobs', values, ['기타'])['entry.name']).toBe(
      'This name is already in the list',
    );
  });

  it('rejects a repeated child', () => {
    const values = toEntryValues(1, STRUCTURE);
    values.children.push({ ...createChildValues(), name: '철근' });

    expect(validateEntry('jobs', values, [])['children.1.name']).toBe(
      'This name is already in the list',
    );
  });

  it('rejects a machine type with no checklist', () => {
    const values = toEntryValues(1, { ...CUSTOM, children: [] });

    expect(validateEntry('machineTypes', values, []).children).toBe('Add at least one item');
  });

  it('rejects a 201st entry', () => {
    const otherNames = Array.from({ length: 200 }, (_, index) => `Entry ${index}`);

    expect(validateEntry('jobs', toEntryValues(1, CUSTOM), otherNames)['entry.name']).toBe(
      'This list holds at most 200 items',
    );
  });
});
