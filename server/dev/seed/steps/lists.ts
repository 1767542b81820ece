import { getSiteList, updateSiteList, type ListEntry } from '../../../src/features/lists/index.js';
import { writeAsMember } from '../../factories.js';
import { getSeedInstant, type SeedContext } from '../context.js';

const CREWS: ListEntry[] = [
  { name: '대한건설', translations: { en: 'Daehan' }, children: [] },
  { name: '서일산업', translations: { en: 'Seoil' }, children: [] },
  { name: '한울중기', translations: { en: 'Hanul' }, children: [] },
  { name: '동방전기', translations: { en: 'Dongbang' }, children: [] },
];

export async function seedLists(context: SeedContext): Promise<void> {
  const instant = getSeedInstant(context, 29, '09:00');
  for (const { siteId, admin } of [context.busySite, context.emptySite]) {
    await writeAsMember(context.dependencies, admin, instant, async write => {
      const { id, version } = await getSiteList(write.transaction, siteId, 'crews');
      await updateSiteList(write, id, { version, entries: CREWS });
    });
  }
}
