import { randomUUID } from 'node:crypto';
import { endRollCall, markMember, startRollCall } from '../../../src/features/rollCall/index.js';
import { addMilliseconds, SECOND_MS } from '../../../src/utils/siteTime.js';
import { writeAsMember } from '../../factories.js';
import { getSeedInstant, type SeedContext } from '../context.js';

const DAYS_AGO = 3;
const MARK_INTERVAL_MS = 9 * SECOND_MS;
/** Every fourth worker is marked in person. */
const IN_PERSON_STEP = 4;

/** A finished drill in which every member reached the assembly point. */
export async function seedRollCall(context: SeedContext): Promise<void> {
  const { dependencies } = context;
  const { siteId, admin, workers } = context.busySite;
  const id = randomUUID();
  const action = { siteId, rollCallId: id, expectedUserIds: [] };

  const startedAt = getSeedInstant(context, DAYS_AGO, '14:00');
  await writeAsMember(dependencies, admin, startedAt, write =>
    startRollCall(write, { ...action, id, kind: 'drill', occurredAt: startedAt.toISOString() }),
  );
  for (const [index, member] of [admin, ...workers].entries()) {
    const markedAt = addMilliseconds(startedAt, (index + 1) * MARK_INTERVAL_MS);
    const mark = { ...action, userId: member.userId, occurredAt: markedAt.toISOString() };
    await writeAsMember(
      dependencies,
      index % IN_PERSON_STEP === 0 ? admin : member,
      markedAt,
      write => markMember(write, { ...mark, status: 'safe' }),
    );
  }
  const endedAt = getSeedInstant(context, DAYS_AGO, '14:08');
  await writeAsMember(dependencies, admin, endedAt, write =>
    endRollCall(write, { ...action, occurredAt: endedAt.toISOString() }),
  );
}
