import { setTimeout } from 'node:timers/promises';
import axios from 'axios';

export const FAULTS = [
  'lostRequest',
  'lostResponse',
  'slowResponse',
  'concurrentDuplicate',
  'lateDuplicate',
  'errorBeforeCommit',
  'errorAfterCommit',
  'loginPage',
];

const SLOW_RESPONSE_DELAY_MS = 80;
const LATE_DUPLICATE_DELAY_MS = 150;
const BAD_GATEWAY = { status: 502, data: '<html>Bad gateway</html>' };

async function sendToServer(config) {
  const headers = config.headers.toJSON();
  if (config.data instanceof FormData) {
    // `fetch` sets the type together with its boundary.
    delete headers['Content-Type'];
  }
  const method = config.method.toUpperCase();
  const response = await fetch(axios.getUri(config), { method, headers, body: config.data });
  return { status: response.status, data: await response.text() };
}

/** Carries the phones' requests to the real server, each with the next of `faults`. */
export class FaultyNetwork {
  isReliable = false;
  faultCount = 0;
  serverErrors = [];
  private readonly deliveries = [];

  constructor(private readonly faults) {}

  async sendRequest(config) {
    const fault = this.isReliable ? null : this.faults.next().value;
    this.faultCount += fault ? 1 : 0;
    return { statusText: '', headers: {}, config, ...(await this.applyFault(fault, config)) };
  }

  /** Resolves when the server has answered every request so far, late duplicates included. */
  async waitForDeliveries() {
    await Promise.all(this.deliveries);
  }

  private async applyFault(fault, config) {
    switch (fault) {
      case 'lostRequest':
        throw new Error('The request was lost');
      case 'lostResponse':
        await this.deliverRequest(config);
        throw new Error('The response was lost');
      case 'slowResponse':
        return setTimeout(SLOW_RESPONSE_DELAY_MS, await this.deliverRequest(config));
      case 'concurrentDuplicate':
        return Promise.race([this.deliverRequest(config), this.deliverRequest(config)]);
      case 'lateDuplicate':
        void this.deliverRequest(config, LATE_DUPLICATE_DELAY_MS);
        return this.deliverRequest(config);
      case 'errorBeforeCommit':
        return { status: 500, data: { status: 500, code: 'internal_error', title: 'Error' } };
      case 'errorAfterCommit':
        await this.deliverRequest(config);
        return BAD_GATEWAY;
      case 'loginPage':
        return { status: 200, data: '<html>Sign in to this Wi-Fi</html>' };
      default:
        return this.deliverRequest(config);
    }
  }

  private deliverRequest(config, delayMs = 0) {
    const delivery = setTimeout(delayMs).then(async () => {
      const response = await sendToServer(config);
      if (response.status >= 500) {
        this.serverErrors.push(`${config.method} ${config.url}`);
      }
      return response;
    });
    this.deliveries.push(delivery);
    return delivery;
  }
}
