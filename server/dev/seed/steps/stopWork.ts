import { randomUUID } from 'node:crypto';
import { getFirstRow } from '../../../src/database/rows.js';
import {
  acknowledgeRequest,
  createStopWorkRequest,
  resolveRequest,
} from '../../../src/features/stopWork/index.js';
import { writeAsMember } from '../../factories.js';
import { getSeedInstant, type SeedContext } from '../context.js';
import { storeSeedPhoto, type Scene } from '../photos.js';

interface SeedRequest {
  workerIndex: number;
  daysAgo: number;
  time: string;
  description: string;
  location: string;
  scenes: Scene[];
  outcome?: { acknowledgedTime: string; resolvedTime: string; response: string };
}

const REQUESTS: SeedRequest[] = [
  {
    workerIndex: 7,
    daysAgo: 5,
    time: '14:12',
    description: '임시 전선 피복이 벗겨진 채 물웅덩이에 잠겨 있습니다.',
    location: '101동 지하 1층',
    scenes: ['cable'],
    outcome: {
      acknowledgedTime: '14:13',
      resolvedTime: '14:55',
      response: '전원을 차단하고 전선을 교체한 뒤 거치대에 올렸습니다. 작업을 재개해도 됩니다.',
    },
  },
  {
    workerIndex: 0,
    daysAgo: 2,
    time: '10:31',
    description: '비계 발판이 고정되지 않아 밟으면 들립니다.',
    location: '101동 7층 북측',
    scenes: ['scaffold'],
    outcome: {
      acknowledgedTime: '10:32',
      resolvedTime: '11:20',
      response: '발판 4장을 다시 고정하고 북측 비계 전체를 점검했습니다.',
    },
  },
  {
    workerIndex: 5,
    daysAgo: 0,
    time: '08:56',
    description: '동측 슬래브 단부 안전난간이 해체되어 있습니다.',
    location: '102동 5층',
    scenes: ['slabEdge', 'floorOpening'],
  },
];

async function seedRequest(context: SeedContext, request: SeedRequest): Promise<void> {
  const { dependencies, busySite } = context;
  const { siteId, admin, workers } = busySite;
  const { daysAgo, description, location, outcome } = request;
  const worker = getFirstRow(workers.slice(request.workerIndex));
  const photoIds = await Promise.all(
    request.scenes.map(scene => storeSeedPhoto(context, worker, scene)),
  );
  const id = randomUUID();
  const sentAt = getSeedInstant(context, daysAgo, request.time);
  const input = { id, siteId, occurredAt: sentAt.toISOString(), description, location, photoIds };
  await writeAsMember(dependencies, worker, sentAt, write => createStopWorkRequest(write, input));
  if (outcome) {
    const acknowledgedAt = getSeedInstant(context, daysAgo, outcome.acknowledgedTime);
    await writeAsMember(dependencies, admin, acknowledgedAt, write =>
      acknowledgeRequest(write, id),
    );
    const resolvedAt = getSeedInstant(context, daysAgo, outcome.resolvedTime);
    await writeAsMember(dependencies, admin, resolvedAt, write =>
      resolveRequest(write, id, outcome.response),
    );
  }
}

export async function seedStopWork(context: SeedContext): Promise<void> {
  for (const request of REQUESTS) {
    await seedRequest(context, request);
  }
}
