import type { Logger } from 'pino';
import type { Database } from './database/connection.js';
import type { FileStorage } from './gateways/fileStorage.js';
import type { PushGateway } from './gateways/pushGateway.js';
import type { SmsGateway } from './gateways/smsGateway.js';
import type { ChangeAnnouncer } from './records/changeAnnouncer.js';

export interface Clock {
  now(): Date;
}

export interface Settings {
  /** The Android app hash that ends each verification SMS; it depends on the signing key. */
  smsAppHash?: string;
  /** Verification codes per day to phone numbers that have no account. */
  unknownPhoneDailyLimit: number;
  /** Number of reverse proxies in front of the server. */
  trustedProxyCount: number;
}

export interface Dependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  settings: Settings;
  generateVerificationCode(): string;
  smsGateway: SmsGateway;
  pushGateway: PushGateway;
  changeAnnouncer: ChangeAnnouncer;
  fileStorage: FileStorage;
}

export const systemClock: Clock = { now: () => new Date() };
