import { randomUUID } from 'node:crypto';
import { createDailyWork } from '../../../src/features/dailyWorks/index.js';
import { getSiteDate } from '../../../src/utils/siteTime.js';
import { writeAsMember } from '../../factories.js';
import { getSeedInstant, type SeedContext } from '../context.js';
import { WORK_PACKAGES } from '../workPackages.js';

export async function seedDailyWorks(context: SeedContext): Promise<void> {
  const { siteId, admin } = context.busySite;
  for (const [index, { planId, work, firstDaysAgo, lastDaysAgo }] of WORK_PACKAGES.entries()) {
    for (let daysAgo = firstDaysAgo; daysAgo >= lastDaysAgo; daysAgo -= 1) {
      const instant = getSeedInstant(context, daysAgo, `06:3${index}`);
      const date = getSiteDate(instant);
      await writeAsMember(context.dependencies, admin, instant, write =>
        createDailyWork(write, { ...work, id: randomUUID(), siteId, date, workPlanId: planId }),
      );
    }
  }
}
