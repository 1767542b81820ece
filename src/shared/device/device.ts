import type { AppSchema } from '@nozbe/watermelondb';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { Notifier, PushGateway } from './alerts';
import type { DocumentPicker, FileStore, PhotoPicker } from './files';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
}

export interface TokenStore {
  /** Resolves to null when there is no token or it cannot be read. */
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state and each change. A hint: it never forbids a request. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SmsCodeListener {
  /** Start before each send. Where the keyboard offers the code, `onCode` is never called. */
  listenForCode(onCode: (code: string) => void): Unsubscribe;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it can still be shown, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
}

export interface QrScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that shows a code. */
  onScan(payload: string): void;
  /** The camera is missing or failed to start. */
  onError(): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:mm`, with no time zone. */
  value: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface Launcher {
  /** Opens a web or `tel:` URL in the app that the phone has for it. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface ScreenWakeLock {
  /** Keeps the display on until the returned function is called. One holder at a time. */
  acquireLock(): () => void;
}

export interface DatabaseOptions {
  dbName: string;
  schema: AppSchema;
  migrations?: SchemaMigrations;
}

/** Everything that the app takes from the phone. Each entry point passes its own adapters. */
export interface Device {
  apiBaseUrl: string;
  httpAdapter: AxiosAdapter;
  clock: Clock;
  tokenStore: TokenStore;
  networkStatus: NetworkStatus;
  pushGateway: PushGateway;
  notifier: Notifier;
  smsCodeListener: SmsCodeListener;
  camera: Camera;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  launcher: Launcher;
  screenWakeLock: ScreenWakeLock;
  /** Fills its parent with the camera's picture. */
  QrScanner: ComponentType<QrScannerProps>;
  /** Open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  createDatabaseAdapter(options: DatabaseOptions): DatabaseAdapter;
  /** BCP 47 tags, most preferred first. */
  getPreferredLanguages(): string[];
}
