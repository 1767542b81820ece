import { and, eq, isNull } from 'drizzle-orm';
import { duplicateId, ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { announceToUsers } from '../../records/siteWrite.js';
import { getSiteDate } from '../../utils/siteTime.js';
import { alertAdministrators } from '../alerts/index.js';
import { escalateBySms } from '../escalation/index.js';
import { getEventTimes, type EventTimes } from './eventTimes.js';
import { followUpExists, healthConsentRequired } from './problems.js';
import { healthFlagType, type HealthFlag } from './recordTypes.js';
import type { AnswerInput, HealthReportInput } from './schemas.js';
import { healthFlags } from './tables.js';

export interface WorkerDay {
  userId: string;
  workerName: string;
  date: string;
}

type NewHealthFlag = Omit<typeof healthFlags.$inferInsert, 'siteId' | 'version'>;

export function getActorDay({ actor }: MemberWrite, date: string): WorkerDay {
  return { userId: actor.userId, workerName: actor.name, date };
}

/** Returns false, and alerts nobody, if the id or the same declaration exists already. */
async function raiseHealthFlag(write: MemberWrite, flag: NewHealthFlag): Promise<boolean> {
  const { kind, userId, workerName, date } = flag;
  const [inserted] = await write.transaction
    .insert(healthFlags)
    .values({ ...flag, siteId: write.siteId, version: write.version })
    .onConflictDoNothing()
    .returning({ id: healthFlags.id });
  if (!inserted) {
    return false;
  }
  await alertAdministrators(write, {
    kind,
    recordId: inserted.id,
    parameters: { workerName, userId, date },
  });
  await escalateBySms(write, { kind, reporterId: userId, reporterName: workerName });
  return true;
}

/** Raises a flag for an abnormal or injured answer. Any other answer costs no query. */
export async function flagAnswers(
  write: MemberWrite,
  { userId, workerName, date }: WorkerDay,
  times: EventTimes,
  answers: AnswerInput,
): Promise<void> {
  const source = write.actor.userId === userId ? 'scan' : 'administrator';
  const flag = { userId, workerName, date, source, ...times } as const;
  if (answers.healthStatus === 'abnormal' && answers.healthNote) {
    await raiseHealthFlag(write, {
      ...flag,
      kind: 'abnormalHealth',
      note: answers.healthNote,
      phraseKey: answers.healthPhraseKey,
    });
  }
  if (answers.injured && answers.injuryNote) {
    await raiseHealthFlag(write, {
      ...flag,
      kind: 'injury',
      note: answers.injuryNote,
      phraseKey: answers.injuryPhraseKey,
      injuryPart: answers.injuryPart,
    });
  }
}

export async function reportHealth(
  write: MemberWrite,
  { id, kind, note, phraseKey, injuryPart, occurredAt }: HealthReportInput,
): Promise<HealthFlag> {
  if (!write.actor.hasHealthConsent) {
    throw new ProblemError(healthConsentRequired);
  }
  const times = getEventTimes(write, occurredAt);
  const isRaised = await raiseHealthFlag(write, {
    ...getActorDay(write, getSiteDate(times.correctedAt)),
    ...times,
    id,
    kind,
    note,
    phraseKey,
    injuryPart: kind === 'injury' ? injuryPart : null,
    source: 'report',
  });
  if (!isRaised) {
    throw new ProblemError(duplicateId);
  }
  return getRecord(write.transaction, healthFlagType, write.actor, id);
}

export async function recordFollowUp(
  write: MemberWrite,
  id: string,
  note: string,
): Promise<HealthFlag> {
  const [updated] = await write.transaction
    .update(healthFlags)
    .set({
      followUpNote: note,
      followUpAuthorId: write.actor.userId,
      followUpAuthorName: write.actor.name,
      followUpAt: write.now,
      version: write.version,
    })
    .where(and(eq(healthFlags.id, id), isNull(healthFlags.followUpAt)))
    .returning({ userId: healthFlags.userId });
  if (!updated) {
    throw new ProblemError(followUpExists);
  }
  announceToUsers(write, [updated.userId]);
  return getRecord(write.transaction, healthFlagType, write.actor, id);
}
