import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { ADMIN_ACTIONS, WORKER_ACTIONS } from './actions';
import { FaultyNetwork } from './FaultyNetwork';
import { SimulatedPhone } from './SimulatedPhone';
import { createSimulatedSite, readServerRecords } from './simulatedSite';

const DRAIN_TIMEOUT_MS = 120_000;
const DRAIN_INTERVAL_MS = 20;

/** What happens between two actions. Other requests are still in progress meanwhile. */
export const EVENTS = {
  restartApp: ({ phone }) => phone.launchApp(),
  expireToken: ({ phone }) => phone.revokeToken(),
  signOut: ({ phone }) => phone.session.signOut(),
  retryQueue: async ({ phone }) => (await phone.ensureSignedIn()).queue.retryNow(),
  async pullFeed({ phone, site }) {
    void (await phone.ensureSignedIn()).feed.pullSite(site.siteId);
  },
  changeObserverRole: ({ site, choice }) =>
    site.callAsAdmin('PUT', `/members/${site.observer.membershipId}/role`, {
      role: choice % 2 ? 'admin' : 'worker',
    }),
  async createAndDeleteDraft({ site: { siteId, callAsAdmin }, phone }) {
    const id = randomUUID();
    await callAsAdmin('POST', '/signed-documents', { id, siteId, kind: 'council' });
    void (await phone.ensureSignedIn()).feed.pullSite(siteId);
    await callAsAdmin('DELETE', `/signed-documents/${id}`);
  },
};

/** Six phones on one site: three workers', two of one administrator, and an observer's. */
export class Simulation {
  /** Each enqueued action, with the result that it must have. */
  actions = [];
  network;
  site;
  phones = [];
  private readonly histories = new Map();

  async start(faults) {
    this.network = new FaultyNetwork(faults);
    this.site = await createSimulatedSite();
    const { workers, admin, observer } = this.site;
    for (const member of [...workers, admin, admin, observer]) {
      const phone = new SimulatedPhone(member, this.network);
      this.phones.push(phone);
      this.histories.set(phone, new Set());
      await phone.launchApp();
    }
  }

  async runStep({ actorIndex, choice, event, eventPhoneIndex, delayMs }) {
    await this.enqueueAction(this.phones[actorIndex], choice);
    await setTimeout(delayMs);
    await EVENTS[event]?.({ site: this.site, phone: this.phones[eventPhoneIndex], choice });
  }

  /** Ends the faults, and waits until every queue is drained and every cache is current. */
  async settle() {
    this.network.isReliable = true;
    await this.syncUntil(phone => phone.writes.every(write => write.refusalCode));
    await this.network.waitForDeliveries();
    await this.syncUntil(phone => {
      const { position, errorCode } = phone.services.feed.observeState(this.site.siteId).getValue();
      return position && !errorCode;
    });
  }

  readAllRecords() {
    return readServerRecords(this.site.admin);
  }

  dispose() {
    this.phones.forEach(phone => phone.dispose());
  }

  private async enqueueAction(phone, choice) {
    const builders = Object.entries(phone.member.role === 'admin' ? ADMIN_ACTIONS : WORKER_ACTIONS);
    const [name, buildAction] = builders[choice % builders.length];
    const context = { site: this.site, phone, history: this.histories.get(phone) };
    const newMarker = randomUUID();
    const {
      path,
      marker = newMarker,
      refusalCode,
      storedType,
      ...write
    } = buildAction({ ...context, marker: newMarker });
    const { queue } = await phone.ensureSignedIn();
    const { id } = await queue.enqueue(this.site.siteId, path, write);
    this.actions.push({ ...write, id, name, phone, marker, refusalCode, storedType });
  }

  private syncUntil(isSettled) {
    const deadline = performance.now() + DRAIN_TIMEOUT_MS;
    const syncPhone = async phone => {
      while (performance.now() < deadline) {
        const services = await phone.ensureSignedIn();
        services.queue.retryNow();
        await services.feed.pullSite(this.site.siteId);
        if (phone.services === services && isSettled(phone)) {
          return;
        }
        await setTimeout(DRAIN_INTERVAL_MS);
      }
      throw new Error(`A phone did not settle within ${DRAIN_TIMEOUT_MS} ms`);
    };
    return Promise.all(this.phones.map(syncPhone));
  }
}
