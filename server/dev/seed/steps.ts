import type { SeedContext } from './context.js';
import { seedAttendance } from './steps/attendance.js';
import { seedCredentials } from './steps/credentials.js';
import { seedDailyWorks } from './steps/dailyWorks.js';
import { seedFindings } from './steps/findings.js';
import { seedInvites } from './steps/invites.js';
import { seedLists } from './steps/lists.js';
import { seedMachinery } from './steps/machinery.js';
import { seedRollCall } from './steps/rollCall.js';
import { seedSignedDocuments } from './steps/signedDocuments.js';
import { seedStopWork } from './steps/stopWork.js';
import { seedWebDocuments } from './steps/webDocuments.js';

/** In dependency order. */
export const seedSteps: ((context: SeedContext) => Promise<void>)[] = [
  seedInvites,
  seedLists,
  seedAttendance,
  seedRollCall,
  seedStopWork,
  seedCredentials,
  seedWebDocuments,
  seedDailyWorks,
  seedMachinery,
  seedSignedDocuments,
  seedFindings,
];
