import { randomUUID } from 'node:crypto';
import { listDailyWorks } from '../../../src/features/dailyWorks/index.js';
import { appendNote } from '../../../src/features/signedDocuments/index.js';
import { getSiteDate } from '../../../src/utils/siteTime.js';
import { writeAsMember } from '../../factories.js';
import { getSeedInstant, type SeedContext } from '../context.js';
import { seedSigningRound, type SigningRound } from '../signingRound.js';

const PAST_DAY_COUNT = 6;
const PAST_ATTENDEE_COUNT = 4;

type RoundTimes = Pick<SigningRound, 'startsAt' | 'endsAt' | 'lastSignedAt'>;

function getRoundTimes(
  context: SeedContext,
  daysAgo: number,
  times: [string, string, string],
): RoundTimes {
  return {
    startsAt: getSeedInstant(context, daysAgo, times[0]),
    endsAt: getSeedInstant(context, daysAgo, times[1]),
    lastSignedAt: getSeedInstant(context, daysAgo, times[2]),
  };
}

async function listWorkIds(context: SeedContext, daysAgo: number): Promise<string[]> {
  const date = getSiteDate(getSeedInstant(context, daysAgo, '07:00'));
  const works = await listDailyWorks(context.dependencies.database, context.busySite.siteId, date);
  return works.map(work => work.id);
}

async function seedPastLogs(context: SeedContext, daysAgo: number): Promise<void> {
  const { admin, workers } = context.busySite;
  for (const [index, sourceId] of (await listWorkIds(context, daysAgo)).entries()) {
    const id = await seedSigningRound(context, {
      ...getRoundTimes(context, daysAgo, ['07:00', '07:10', '07:14']),
      kind: 'tbm',
      sourceId,
      signers: workers.slice(index * PAST_ATTENDEE_COUNT, (index + 1) * PAST_ATTENDEE_COUNT),
    });
    await writeAsMember(
      context.dependencies,
      admin,
      getSeedInstant(context, daysAgo, '16:50'),
      write =>
        appendNote(write, id, {
          id: randomUUID(),
          kind: 'closingMeeting',
          text: '중점 대책을 모두 지켰고 아차 사고는 없었음. 자재 정리 후 작업 종료.',
        }),
    );
  }
}

/** The first work's log is in signing, the second's is locked, and the third has none. */
async function seedTodaysLogs(context: SeedContext): Promise<void> {
  const { workers } = context.busySite;
  const [rebarWorkId, gangFormWorkId] = await listWorkIds(context, 0);
  const times = getRoundTimes(context, 0, ['07:00', '07:10', '07:14']);
  await seedSigningRound(context, {
    ...times,
    kind: 'tbm',
    sourceId: rebarWorkId,
    fields: { notes: '오후에 순간풍속 10m/s 예보. 양중은 오전에 마칩니다.' },
    signers: workers.slice(1, 10),
    unsignedAttendees: [...workers.slice(0, 1), ...workers.slice(10, 12)],
  });
  await seedSigningRound(context, {
    ...times,
    kind: 'tbm',
    sourceId: gangFormWorkId,
    fields: { inspectionResult: '인양 고리와 볼트 이상 없음. 전원 작업 순서 숙지.' },
    signers: workers.slice(12, 28),
  });
}

export async function seedSignedDocuments(context: SeedContext): Promise<void> {
  for (let daysAgo = PAST_DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    await seedPastLogs(context, daysAgo);
  }
  await seedSigningRound(context, {
    ...getRoundTimes(context, 2, ['13:00', '14:00', '14:08']),
    kind: 'education',
    fields: {
      title: '동절기 정기 안전보건교육',
      location: '안전교육장',
      description:
        '1. 한랭질환의 증상과 응급조치\n2. 양생 구역의 일산화탄소 중독 예방\n3. 결빙된 통로에서 넘어짐 예방\n4. 작업중지권 사용 방법',
    },
    signers: context.busySite.workers.slice(0, 12),
  });
  await seedTodaysLogs(context);
}
