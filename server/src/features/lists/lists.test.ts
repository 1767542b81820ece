import { describe, expect, it } from 'vitest';
import { readFeed, readRecords } from '../../../test/client.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();

async function readList(member, kind) {
  return (await readRecords(member, 'siteList')).find(list => list.kind === kind);
}

function createEntry(name, childNames = []) {
  const children = childNames.map(childName => ({ name: childName, translations: {} }));
  return { name, translations: {}, children };
}

function putEntries(member, { id, version }, entries) {
  return member.put(`/site-lists/${id}`, { version, entries });
}

describe('default lists', () => {
  it('gives an administrator of a new site all four lists', async () => {
    const { admin } = await server.createSite();

    const kinds = (await readRecords(admin, 'siteList')).map(list => list.kind);

    expect(kinds.sort()).toEqual(['crews', 'jobs', 'machineTypes', 'workTypes']);
  });

  it("omits machine types from a worker's feed", async () => {
    const { worker } = await server.createSite();

    const kinds = (await readRecords(worker, 'siteList')).map(list => list.kind);

    expect(kinds.sort()).toEqual(['crews', 'jobs', 'workTypes']);
  });

  it.each(['jobs', 'workTypes', 'machineTypes'])('accepts the default %s as input', async kind => {
    const { admin } = await server.createSite();
    const list = await readList(admin, kind);

    const { body } = await putEntries(admin, list, list.entries).expect(200);

    expect(body.entries).toEqual(list.entries);
  });

  it.each(['jobs', 'workTypes', 'machineTypes'])(
    'translates the default %s into three languages',
    async kind => {
      const { admin } = await server.createSite();
      const { entries } = await readList(admin, kind);

      const items = entries.flatMap(entry => [entry, ...entry.children]);

      expect(items.filter(item => Object.keys(item.translations).length !== 3)).toEqual([]);
    },
  );
});

describe('PUT /site-lists/{id}', () => {
  it('delivers an edit to a worker through the feed', async () => {
    const { admin, worker } = await server.createSite();
    const { cursor } = await readFeed(worker);

    await putEntries(admin, await readList(admin, 'crews'), [createEntry('대한건설')]).expect(200);

    const { records } = await readFeed(worker, cursor);
    expect(records.siteList).toMatchObject([{ entries: [{ name: '대한건설' }] }]);
  });

  it('rejects a stale edit and keeps the earlier one', async () => {
    const { admin } = await server.createSite();
    const list = await readList(admin, 'crews');
    await putEntries(admin, list, [createEntry('First')]).expect(200);

    const { body } = await putEntries(admin, list, [createEntry('Second')]).expect(409);

    expect(body.code).toBe('stale_version');
    expect((await readList(admin, 'crews')).entries).toEqual([createEntry('First')]);
  });

  it("keeps a member's job when that job is removed from the list", async () => {
    const { admin, worker } = await server.createSite();

    await putEntries(admin, await readList(admin, 'jobs'), [createEntry('A', ['B'])]).expect(200);

    expect(await readRecords(worker, 'member')).toMatchObject([{ lowerJob: '철근' }]);
  });

  it.each([
    ['a blank name', 'crews', [createEntry('  ')], 'entries.0.name'],
    ['a name over 100 characters', 'crews', [createEntry('가'.repeat(101))], 'entries.0.name'],
    [
      'names that are equal after normalization',
      'crews',
      [createEntry('대한'), createEntry(' 대한'.normalize('NFD'))],
      'entries',
    ],
    ['duplicate children', 'jobs', [createEntry('A', ['B', 'B'])], 'entries.0.children'],
    ['a crew with children', 'crews', [createEntry('A', ['B'])], 'entries.0.children'],
    ['a machine type with no checklist', 'machineTypes', [createEntry('A')], 'entries.0.children'],
    ['an empty job list', 'jobs', [], 'entries'],
  ])('rejects %s', async (_description, kind, entries, expectedPath) => {
    const { admin } = await server.createSite();

    const { body } = await putEntries(admin, await readList(admin, kind), entries).expect(400);

    expect(body.fields).toMatchObject([{ path: expectedPath }]);
  });

  it('forbids a worker to edit a list', async () => {
    const { worker } = await server.createSite();

    const response = await putEntries(worker, await readList(worker, 'crews'), []);

    expect(response.status).toBe(403);
  });

  it("hides a list from another site's administrator", async () => {
    const { admin } = await server.createSite();
    const otherSite = await server.createSite();

    const response = await putEntries(otherSite.admin, await readList(admin, 'crews'), []);

    expect(response.status).toBe(404);
  });
});
