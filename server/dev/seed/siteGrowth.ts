import { randomUUID } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import { getFirstRow } from '../../src/database/rows.js';
import type { Dependencies } from '../../src/dependencies.js';
import { attendance } from '../../src/features/attendance/tables.js';
import { createDailyWork } from '../../src/features/dailyWorks/index.js';
import { memberships } from '../../src/features/members/tables.js';
import { markMember, startRollCall } from '../../src/features/rollCall/index.js';
import { lockManually } from '../../src/features/signedDocuments/locking.js';
import { signatureRequests, signatures } from '../../src/features/signedDocuments/tables.js';
import { saveWebDocuments } from '../../src/features/webDocuments/index.js';
import { runSiteWrite } from '../../src/records/siteWrite.js';
import { addDays, getSiteDate } from '../../src/utils/siteTime.js';
import { insertMembers, writeAsMember, type InsertedMember } from '../factories.js';
import { getSeedInstant, type SeedContext } from './context.js';
import { createWorkerFields } from './people.js';
import { seedSigningRound } from './signingRound.js';
import { WORK_PACKAGES } from './workPackages.js';

const DAYS_AGO = [6, 5, 4, 3, 2, 1, 0];
const RISK_ROW_COUNT = 117;
const WORKERS_PER_CREW = 40;
/** The benchmark signs in as this worker, who is left a signature to give and is marked safe. */
const MEASURED_WORKER_NAME = '김민수';

async function listMembers(dependencies: Dependencies, siteId: string): Promise<InsertedMember[]> {
  const rows = await dependencies.database
    .select()
    .from(memberships)
    .where(eq(memberships.siteId, siteId))
    .orderBy(memberships.name);
  return rows.map(row => ({ ...row, membershipId: row.id, hasHealthConsent: true, phone: null }));
}

/** Adds workers with a week of attendance. One in ten is absent on each date. */
async function addWorkers(context: SeedContext, addedCount: number): Promise<InsertedMember[]> {
  const { dependencies } = context;
  const { siteId } = context.busySite;
  const templates = createWorkerFields(WORKERS_PER_CREW, 0);
  const fields = Array.from({ length: addedCount }, (_, index) => {
    const { name, upperJob, lowerJob } = getFirstRow(templates.slice(index % templates.length));
    const crewNumber = Math.floor(index / WORKERS_PER_CREW) + 1;
    const joinedAt = getSeedInstant(context, 30, '09:00');
    const crew = `협력사 ${crewNumber}`;
    return { name: `${name} ${crewNumber}`, upperJob, lowerJob, crew, joinedAt };
  });
  const workers = await insertMembers(dependencies, siteId, fields);
  for (const daysAgo of DAYS_AGO) {
    const checkInAt = getSeedInstant(context, daysAgo, '06:50');
    const checkOutAt = daysAgo > 0 ? getSeedInstant(context, daysAgo, '17:30') : null;
    const presentWorkers = workers.filter((_, index) => (index + daysAgo) % 10 !== 0);
    await runSiteWrite(dependencies, siteId, ({ transaction, version }) =>
      transaction.insert(attendance).values(
        presentWorkers.map(({ userId, name }) => ({
          id: randomUUID(),
          siteId,
          version,
          userId,
          workerName: name,
          date: getSiteDate(checkInAt),
          healthStatus: 'normal' as const,
          checkInAt,
          checkInCorrectedAt: checkInAt,
          checkInReceivedAt: checkInAt,
          shiftStartedAt: checkInAt,
          isCheckInSyncedLate: false,
          isCheckInClockSkewed: false,
          checkOutAt,
          checkOutCorrectedAt: checkOutAt,
          checkOutReceivedAt: checkOutAt,
        })),
      ),
    );
  }
  return workers;
}

/** Publishes a plan with a long risk assessment, and returns the plan's id. */
async function publishPlan({ dependencies, busySite }: SeedContext, name: string): Promise<string> {
  const today = getSiteDate(dependencies.clock.now());
  const risks = WORK_PACKAGES.flatMap(workPackage => workPackage.risks);
  const riskRows = Array.from({ length: RISK_ROW_COUNT }, (_, index) => {
    const [level, hazard, control] = getFirstRow(risks.slice(index % risks.length));
    return { id: String(index + 1), level, hazard: `${hazard} (${index + 1})`, control };
  });
  const planId = randomUUID();
  const fields = { date: addDays(today, -DAYS_AGO.length), validUntil: today, sections: [] };
  await runSiteWrite(dependencies, busySite.siteId, write =>
    saveWebDocuments(write, [
      { ...fields, id: planId, kind: 'workPlan', title: `${name} plan`, riskRows: [] },
      {
        ...fields,
        id: randomUUID(),
        kind: 'riskAssessment',
        title: `${name} assessment`,
        riskRows,
        linkedWorkPlanId: planId,
      },
    ]),
  );
  return planId;
}

async function addWork(
  context: SeedContext,
  workPlanId: string,
  location: string,
  daysAgo: number,
): Promise<string> {
  const { siteId, admin } = context.busySite;
  const instant = getSeedInstant(context, daysAgo, '06:30');
  const work = { ...getFirstRow(WORK_PACKAGES).work, id: randomUUID(), location, workPlanId };
  await writeAsMember(context.dependencies, admin, instant, write =>
    createDailyWork(write, { ...work, siteId, date: getSiteDate(instant) }),
  );
  return work.id;
}

/** Asks every worker to sign a TBM log. The signatures are inserted in bulk, with no images. */
async function addLog(context: SeedContext, workId: string, daysAgo: number): Promise<void> {
  const { admin, workers } = context.busySite;
  const signedAt = getSeedInstant(context, daysAgo, '07:14');
  const documentId = await seedSigningRound(context, {
    kind: 'tbm',
    sourceId: workId,
    startsAt: getSeedInstant(context, daysAgo, '07:00'),
    endsAt: getSeedInstant(context, daysAgo, '07:10'),
    lastSignedAt: signedAt,
    signers: [],
    unsignedAttendees: workers,
  });
  const signerIds = workers
    .filter(({ name }, index) => daysAgo > 0 || (index % 2 === 0 && name !== MEASURED_WORKER_NAME))
    .map(worker => worker.userId);
  await writeAsMember(context.dependencies, admin, signedAt, async write => {
    const requests = await write.transaction
      .update(signatureRequests)
      .set({ status: 'signed', version: write.version })
      .where(
        and(eq(signatureRequests.docId, documentId), inArray(signatureRequests.userId, signerIds)),
      )
      .returning();
    await write.transaction.insert(signatures).values(
      requests.map(request => ({
        requestId: request.id,
        fileId: randomUUID(),
        signedAt,
        receivedAt: signedAt,
        contentSha256: '0'.repeat(64),
      })),
    );
    if (daysAgo > 0) {
      await lockManually(write, documentId);
    }
  });
}

/** Starts a drill, or joins the open one, and marks every other worker safe. */
async function addRollCall({ dependencies, busySite }: SeedContext): Promise<void> {
  const { siteId, admin, workers } = busySite;
  const now = dependencies.clock.now();
  const id = randomUUID();
  const action = { siteId, rollCallId: id, expectedUserIds: [], occurredAt: now.toISOString() };
  await writeAsMember(dependencies, admin, now, write =>
    startRollCall(write, { ...action, id, kind: 'drill' }),
  );
  const markedWorkers = workers.filter(
    ({ name }, index) => index % 2 === 0 || name === MEASURED_WORKER_NAME,
  );
  for (const { userId } of markedWorkers) {
    await writeAsMember(dependencies, admin, now, write =>
      markMember(write, { ...action, userId, status: 'safe' }),
    );
  }
}

/**
 * Grows a seeded site to `workerCount` workers for the app benchmark, and adds a week of TBM logs
 * for all of them and an open roll call. The new documents and works are named after `name`.
 * Returns three further workers, who have not checked in.
 */
export async function growSite(
  dependencies: Dependencies,
  { siteId, workerCount, name }: { siteId: string; workerCount: number; name: string },
): Promise<{ absentWorkers: InsertedMember[] }> {
  const members = await listMembers(dependencies, siteId);
  const admin = getFirstRow(members.filter(member => member.role === 'admin'));
  const busySite = { siteId, admin, workers: members.filter(member => member !== admin) };
  const context = { dependencies, busySite, emptySite: busySite };
  if (workerCount > busySite.workers.length) {
    busySite.workers.push(...(await addWorkers(context, workerCount - busySite.workers.length)));
  }
  const planId = await publishPlan(context, name);
  for (const daysAgo of DAYS_AGO) {
    await addLog(context, await addWork(context, planId, `${name} signing`, daysAgo), daysAgo);
  }
  await addWork(context, planId, `${name} draft`, 0);
  await addRollCall(context);
  return { absentWorkers: await insertMembers(dependencies, siteId, [{}, {}, {}]) };
}
