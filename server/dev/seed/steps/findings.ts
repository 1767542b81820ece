import { randomUUID } from 'node:crypto';
import { createFinding, resolveFinding } from '../../../src/features/findings/index.js';
import { writeAsMember } from '../../factories.js';
import { getSeedInstant, type SeedContext } from '../context.js';
import { storeSeedPhoto, type Scene } from '../photos.js';

interface SeedFinding {
  daysAgo: number;
  time: string;
  hazard: string;
  location: string;
  measure: string;
  scenes: Scene[];
  resolved?: { time: string; resolution: string; scenes: Scene[] };
}

const FINDINGS: SeedFinding[] = [
  {
    daysAgo: 0,
    time: '08:20',
    hazard: '비계 작업발판 1개소 누락',
    location: '101동 남측 외부 비계 3단',
    measure: '해당 구간 출입 통제, 비계팀에 발판 설치 요청',
    scenes: ['scaffold'],
  },
  {
    daysAgo: 1,
    time: '14:35',
    hazard: '임시 전선이 물웅덩이를 지나감',
    location: '지하 1층 램프 입구',
    measure: '분전반 차단, 전선 거치대 반입 예정',
    scenes: ['cable'],
  },
  {
    daysAgo: 2,
    time: '10:10',
    hazard: '돌출 철근에 보호캡 없음',
    location: '102동 5층 슬래브',
    measure: '',
    scenes: ['rebar', 'slabEdge'],
  },
  {
    daysAgo: 3,
    time: '09:05',
    hazard: '바닥 개구부 덮개가 열린 채 방치됨',
    location: '102동 4층 설비 샤프트',
    measure: '라바콘으로 접근 차단',
    scenes: ['floorOpening'],
    resolved: {
      time: '11:30',
      resolution: '덮개를 고정하고 안전난간과 경고 표지 설치',
      scenes: ['coveredOpening'],
    },
  },
  {
    daysAgo: 5,
    time: '13:40',
    hazard: '굴착기 작업 반경 안에 통행로가 있음',
    location: '부대토목 북측',
    measure: '작업 일시 중지',
    scenes: ['excavator'],
    resolved: { time: '14:15', resolution: '통행로를 우회시키고 신호수 배치', scenes: [] },
  },
];

async function seedFinding(
  context: SeedContext,
  { daysAgo, time, scenes, resolved, ...texts }: SeedFinding,
): Promise<void> {
  const { admin, siteId } = context.busySite;
  const storePhotos = (photoScenes: Scene[]): Promise<string[]> =>
    Promise.all(photoScenes.map(scene => storeSeedPhoto(context, admin, scene)));
  const id = randomUUID();
  const createdAt = getSeedInstant(context, daysAgo, time);
  const photoIds = await storePhotos(scenes);
  const occurredAt = createdAt.toISOString();
  await writeAsMember(context.dependencies, admin, createdAt, write =>
    createFinding(write, { ...texts, id, siteId, occurredAt, photoIds, status: 'open' }),
  );
  if (resolved) {
    const resolvedAt = getSeedInstant(context, daysAgo, resolved.time);
    const afterPhotoIds = await storePhotos(resolved.scenes);
    const input = {
      occurredAt: resolvedAt.toISOString(),
      resolution: resolved.resolution,
      afterPhotoIds,
    };
    await writeAsMember(context.dependencies, admin, resolvedAt, write =>
      resolveFinding(write, id, input),
    );
  }
}

export async function seedFindings(context: SeedContext): Promise<void> {
  await Promise.all(FINDINGS.map(finding => seedFinding(context, finding)));
}
