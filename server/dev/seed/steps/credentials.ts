import { updateCredentials } from '../../../src/features/credentials/service.js';
import { addDays, getSiteDate } from '../../../src/utils/siteTime.js';
import { writeAsMember, type InsertedMember } from '../../factories.js';
import type { SeedContext } from '../context.js';
import { storeSeedPhoto } from '../photos.js';

/** Days from today to the licence's expiry, by the index of each machine operator. */
const DAYS_TO_EXPIRY: Record<number, number> = { 3: -11, 11: 18, 19: 1240, 27: 860, 35: 2100 };
const INDEXES_WITHOUT_CERTIFICATE = [14, 26, 38];

async function seedWorker(
  context: SeedContext,
  worker: InsertedMember,
  index: number,
): Promise<void> {
  const now = context.dependencies.clock.now();
  const daysToExpiry = DAYS_TO_EXPIRY[index];
  const credentials = {
    eduCertFileId: INDEXES_WITHOUT_CERTIFICATE.includes(index)
      ? null
      : await storeSeedPhoto(context, worker, 'certificate'),
    ...(daysToExpiry !== undefined && {
      licenseFileId: await storeSeedPhoto(context, worker, 'license'),
      licenseNo: `서울07-2017-${1200 + index * 37}-01`,
      licenseExpiry: addDays(getSiteDate(now), daysToExpiry),
    }),
  };
  await writeAsMember(context.dependencies, worker, now, write =>
    updateCredentials(write, credentials),
  );
}

export async function seedCredentials(context: SeedContext): Promise<void> {
  await Promise.all(
    context.busySite.workers.map((worker, index) => seedWorker(context, worker, index)),
  );
}
