import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { SmsError } from '../src/gateways/smsGateway.js';

/**
 * Monday 07:00 in the site's zone, and still Sunday in UTC. It is in the future, so that a delayed
 * job is never due by PostgreSQL's clock.
 */
export const TEST_START_TIME = new Date('2100-01-11T07:00:00+09:00');

export class FakeClock {
  private instant = TEST_START_TIME;

  now() {
    return this.instant;
  }

  setTime(instant) {
    this.instant = new Date(instant);
  }

  advanceTime(durationMs) {
    this.instant = new Date(this.instant.getTime() + durationMs);
  }
}

export class FakeSmsGateway {
  messages = [];
  isAvailable = true;

  async sendSms(message) {
    if (!this.isAvailable) {
      throw new SmsError('unreachable', true);
    }
    this.messages.push(message);
  }

  getTextsTo(phone) {
    return this.messages.filter(message => message.phone === phone).map(message => message.text);
  }
}

export class FakePushGateway {
  messages = [];

  async notify(userIds, payload) {
    this.messages.push(...userIds.map(userId => ({ userId, ...payload })));
  }

  getAlertKindsTo(userId) {
    return this.messages
      .filter(message => message.userId === userId && message.type === 'alert')
      .map(message => message.kind);
  }
}

export class MemoryFileStorage {
  objects = new Map();

  async writeObject(key, content) {
    this.objects.set(key, content);
  }

  async writeStream(key, content) {
    this.objects.set(key, await buffer(content));
  }

  async readObject(key) {
    return this.objects.get(key);
  }

  async openObject(key) {
    return Readable.from([this.objects.get(key)]);
  }

  async deleteObject(key) {
    this.objects.delete(key);
  }
}
