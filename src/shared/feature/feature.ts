import type { ComponentType } from 'react';
import type { RecordOf, Role } from '../api/types';
import type { IconName } from '../components/Icon';
import type { Destination, RouteName, ScreenProps } from '../navigation/routes';
import type { QueuedPath, QueuedWriteOf } from '../sync/queuedWrite';
import type { RecordCache } from '../sync/RecordCache';
import type { Tone } from '../theme';

/** `user` screens need no site; `member` screens are for both roles. */
export type ScreenAccess = 'signedOut' | 'user' | 'member' | 'admin';

export type ScreenDefinition = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    access: ScreenAccess;
    /** The first screen of the users who have exactly this access. */
    isInitial?: boolean;
  };
}[RouteName];

/** The positions at which a screen shows components of other features, and their props. */
export interface SlotProps {
  /** Admin home, top to bottom. The first two are inside the header's summary panel. */
  adminSummary: object;
  /** `SummaryCount`s. */
  adminCounts: object;
  adminBanners: object;
  adminSections: object;
  /** `CountTile`s: the four daily tasks, then the rest. */
  adminTiles: object;
  adminSecondaryTiles: object;
  /** `RowGroup`s, for screens that have no count. */
  adminLinks: object;
  /** Worker home, top to bottom. The first is inside the header's summary panel. */
  workerSummary: object;
  workerBanners: object;
  workerSections: object;
  /** Links that stay below the day's signatures and documents. */
  workerLinks: object;
  workerFooter: object;
  /** `Row`s in a `RowGroup`. */
  settingsRows: object;
  profileSections: object;
  memberSections: { userId: string };
  webDocumentActions: { documentId: string };
  dailyWorkStatus: { dailyWorkId: string };
  signedDocumentActions: { documentId: string };
  /** Mounted for as long as a site is open, for work that has no screen. */
  background: object;
}

export interface AlertPresenter {
  icon: IconName;
  tone: Tone;
  isUrgent?: boolean;
  /** The text also shows on the lock screen. */
  describeAlert(alert: RecordOf<'alert'>, cache: RecordCache): { title: string; body: string };
  getDestination(alert: RecordOf<'alert'>, role: Role): Destination;
}

export interface QueuedWritePresenter<Path extends QueuedPath = QueuedPath> {
  icon: IconName;
  describeWrite(write: QueuedWriteOf<Path>): { title: string; detail?: string };
  /** The screen on which a refused write is corrected. It enqueues with `replacesId: write.id`. */
  getCorrectionDestination?(write: QueuedWriteOf<Path>): Destination | undefined;
}

/** What a directory under `features/` contributes to the app. */
export interface Feature {
  screens?: ScreenDefinition[];
  slots?: { [Name in keyof SlotProps]?: ComponentType<SlotProps[Name]>[] };
  /** By the alert's `kind`. */
  alerts?: Record<string, AlertPresenter>;
  queuedWrites?: { [Path in QueuedPath]?: QueuedWritePresenter<Path> };
}
