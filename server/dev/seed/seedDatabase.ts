import { eq } from 'drizzle-orm';
import { getFirstRow } from '../../src/database/rows.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createSite } from '../../src/features/sites/index.js';
import { sites } from '../../src/features/sites/tables.js';
import { computeSha256, generateSecret } from '../../src/utils/secrets.js';
import { addMilliseconds, DAY_MS } from '../../src/utils/siteTime.js';
import { insertMembers, type MemberFields } from '../factories.js';
import type { SeedSite } from './context.js';
import { createWorkerFields } from './people.js';
import { seedSteps } from './steps.js';

const EMPTY_SITE_INTEGRATION_KEY = 'dev-integration-key';
const SITE_AGE_MS = 30 * DAY_MS;

interface SiteFields {
  name: string;
  integrationKey: string;
  admin: MemberFields;
  workers: MemberFields[];
}

async function seedSite(
  dependencies: Dependencies,
  { admin, workers, ...site }: SiteFields,
): Promise<SeedSite> {
  const now = addMilliseconds(dependencies.clock.now(), -SITE_AGE_MS);
  const pastDependencies = { ...dependencies, clock: { now: () => now } };
  const siteId = await createSite(dependencies.database, { ...site, now });
  const adminFields: MemberFields = { ...admin, role: 'admin', upperJob: null, lowerJob: null };
  return {
    siteId,
    admin: getFirstRow(await insertMembers(pastDependencies, siteId, [adminFields])),
    workers: await insertMembers(pastDependencies, siteId, workers),
  };
}

/** Seeds a database once; a later call changes nothing. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  const isEmptySite = eq(sites.integrationKeyHash, computeSha256(EMPTY_SITE_INTEGRATION_KEY));
  if ((await dependencies.database.$count(sites, isEmptySite)) > 0) {
    return;
  }
  const emptySite = await seedSite(dependencies, {
    name: '판교 물류센터',
    integrationKey: EMPTY_SITE_INTEGRATION_KEY,
    admin: { name: '장현우', phone: '+821000000002' },
    workers: createWorkerFields(20, 2001),
  });
  const busySite = await seedSite(dependencies, {
    name: '한강 2공구',
    integrationKey: generateSecret(),
    admin: { name: '이수진', phone: '+821000000001' },
    workers: createWorkerFields(40, 1001),
  });
  for (const runStep of seedSteps) {
    await runStep({ dependencies, busySite, emptySite });
  }
}
