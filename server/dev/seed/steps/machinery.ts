import { randomUUID } from 'node:crypto';
import { getFirstRow } from '../../../src/database/rows.js';
import { getSiteList } from '../../../src/features/lists/index.js';
import { submitInspection } from '../../../src/features/machinery/index.js';
import { writeAsMember } from '../../factories.js';
import { getSeedInstant, type SeedContext } from '../context.js';
import { storeSeedPhoto, type Scene } from '../photos.js';

interface SeedMachine {
  machineType: string;
  regNo: string;
  operatorIndex: number;
  scene: Scene;
  time: string;
  /** Left for today's administrator to add from yesterday's machines. */
  isDueToday?: boolean;
  notApplicableIndex?: number;
  failure?: { daysAgo: number; itemIndex: number; note: string };
}

const MACHINES: SeedMachine[] = [
  {
    machineType: '타워크레인',
    regNo: '027나 1203',
    operatorIndex: 11,
    scene: 'towerCrane',
    time: '06:35',
  },
  {
    machineType: '굴착기',
    regNo: '002가 4568',
    operatorIndex: 3,
    scene: 'excavator',
    time: '06:42',
    notApplicableIndex: 9,
    failure: { daysAgo: 0, itemIndex: 3, note: '안전핀 분실, 교체품 주문함' },
  },
  {
    machineType: '지게차',
    regNo: '004다 7781',
    operatorIndex: 19,
    scene: 'forklift',
    time: '06:48',
    failure: { daysAgo: 3, itemIndex: 4, note: '후진경보기가 울리지 않음' },
  },
  {
    machineType: '덤프트럭',
    regNo: '경기06라 3320',
    operatorIndex: 27,
    scene: 'dumpTruck',
    time: '06:55',
    isDueToday: true,
  },
];

/** Inspects `machine` on each of the last 7 days; the day after a failure is its reinspection. */
async function seedMachine(context: SeedContext, machine: SeedMachine): Promise<void> {
  const { dependencies, busySite } = context;
  const { siteId, admin, workers } = busySite;
  const { entries } = await getSiteList(dependencies.database, siteId, 'machineTypes');
  const type = getFirstRow(entries.filter(entry => entry.name === machine.machineType));
  const photoIds = [await storeSeedPhoto(context, admin, machine.scene)];
  let reinspectionOfId: string | undefined;
  for (let daysAgo = 6; daysAgo >= (machine.isDueToday ? 1 : 0); daysAgo--) {
    const instant = getSeedInstant(context, daysAgo, machine.time);
    const failure = machine.failure?.daysAgo === daysAgo ? machine.failure : undefined;
    const { id } = await writeAsMember(dependencies, admin, instant, write =>
      submitInspection(write, {
        id: randomUUID(),
        siteId,
        occurredAt: instant.toISOString(),
        machineType: type.name,
        machineTypeTranslations: type.translations,
        regNo: machine.regNo,
        operatorUserId: getFirstRow(workers.slice(machine.operatorIndex)).userId,
        items: type.children.map(({ name, translations }, index) => ({
          label: name,
          translations,
          ...(index === failure?.itemIndex
            ? { result: 'fail', note: failure.note }
            : { result: index === machine.notApplicableIndex ? 'na' : 'pass', note: '' }),
        })),
        photoIds,
        reinspectionOfId,
      }),
    );
    reinspectionOfId = failure && id;
  }
}

export async function seedMachinery(context: SeedContext): Promise<void> {
  for (const machine of MACHINES) {
    await seedMachine(context, machine);
  }
}
