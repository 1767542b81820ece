import fc from 'fast-check';
import { startApiServer } from '../support/apiServer';
import { FAULTS } from './FaultyNetwork';
import { readServerRecords } from './simulatedSite';
import { EVENTS, Simulation } from './Simulation';

const ACTION_COUNT = Number(process.env.SYNC_ACTION_COUNT ?? 300);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const ACTIONS_PER_RUN = 100;
const RUN_COUNT = Math.ceil(ACTION_COUNT / ACTIONS_PER_RUN);
const RUN_TIMEOUT_MS = 300_000;

const stepsArbitrary = fc.array(
  fc.record({
    actorIndex: fc.nat(4),
    choice: fc.nat(),
    event: fc.option(fc.constantFrom(...Object.keys(EVENTS)), { freq: 3 }),
    eventPhoneIndex: fc.nat(5),
    delayMs: fc.nat(15),
  }),
  { minLength: ACTIONS_PER_RUN, maxLength: ACTIONS_PER_RUN },
);
const faultsArbitrary = fc.infiniteStream(fc.option(fc.constantFrom(...FAULTS), { freq: 2 }));

function expectEachActionOnceOrRefused({ actions }, records) {
  for (const { id, name, phone, marker, recordType, refusalCode, storedType } of actions) {
    const candidates = records[storedType ?? recordType] ?? [];
    expect({
      name,
      refusalCode: phone.writes.find(write => write.id === id)?.refusalCode,
      storedCount: candidates.filter(record => JSON.stringify(record).includes(marker)).length,
    }).toEqual({ name, refusalCode, storedCount: storedType ? 1 : 0 });
  }
}

function expectOneAlertPerUrgentRecord(records) {
  for (const { id } of [...(records.stopWorkRequest ?? []), ...(records.healthFlag ?? [])]) {
    expect(records.alert.filter(alert => alert.recordId === id)).toHaveLength(1);
  }
}

async function expectUploadedFiles({ actions, site }) {
  for (const file of actions.flatMap(action => (action.storedType && action.files) || [])) {
    expect(await site.callAsAdmin('GET', `/files/${file.id}/type`)).toEqual({ mime: 'image/jpeg' });
  }
}

async function expectCachesToEqualServer({ phones, site }, allRecords) {
  const indexById = (records = []) => Object.fromEntries(records.map(item => [item.id, item]));
  for (const { member, services } of phones) {
    const visibleRecords = await readServerRecords(member);
    for (const type of Object.keys({ ...allRecords, ...visibleRecords })) {
      const cachedRecords = services.cache.observeRecords(site.siteId, type).getValue();
      expect({ [type]: indexById(cachedRecords) }).toEqual({
        [type]: indexById(visibleRecords[type]),
      });
    }
  }
}

let apiServer;

beforeAll(async () => {
  apiServer = await startApiServer();
  process.env.API_URL = apiServer.url;
}, RUN_TIMEOUT_MS);

afterAll(() => apiServer.stop(), RUN_TIMEOUT_MS);

it(
  `stores or refuses each of ${ACTION_COUNT} actions once, and converges every cache`,
  async () => {
    const property = fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
      const simulation = new Simulation();
      try {
        await simulation.start(faults);
        for (const step of steps) {
          await simulation.runStep(step);
        }
        await simulation.settle();

        const records = await simulation.readAllRecords();
        expect(simulation.network.faultCount).toBeGreaterThan(0);
        expect(simulation.network.serverErrors).toEqual([]);
        expectEachActionOnceOrRefused(simulation, records);
        expectOneAlertPerUrgentRecord(records);
        await expectUploadedFiles(simulation);
        await expectCachesToEqualServer(simulation, records);
      } finally {
        simulation.dispose();
      }
    });

    // The seed fixes the steps and faults but not the timing, so shrinking would be unreliable.
    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
