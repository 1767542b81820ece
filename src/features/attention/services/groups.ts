import type { IconName } from '../../../shared/components/Icon';
import type { Tone } from '../../../shared/theme';
import { getOnSiteUserIds } from '../../attendance';
import { listInvalidLicenses, listMissingCertificates, listUnsignedWorkers } from './memberRules';
import {
  listFailedMachines,
  listFlagsWithoutFollowUp,
  listMissingCheckOuts,
  listOpenScans,
  listOpenStopWork,
  listWorksWithoutTbm,
} from './recordRules';
import type { AttentionGroup, AttentionItem, Category, SiteData } from './types';

interface CategoryDefinition {
  icon: IconName;
  tone: Tone;
  listItems(data: SiteData, onSiteIds: Set<string>): AttentionItem[];
}

/** Most urgent first. */
export const CATEGORIES: Record<Category, CategoryDefinition> = {
  stopWork: { icon: 'alert-octagon', tone: 'danger', listItems: listOpenStopWork },
  healthFlag: { icon: 'flag', tone: 'danger', listItems: listFlagsWithoutFollowUp },
  unsignedTbm: { icon: 'edit-3', tone: 'warning', listItems: listUnsignedWorkers },
  failedMachine: { icon: 'truck', tone: 'danger', listItems: listFailedMachines },
  invalidLicense: { icon: 'credit-card', tone: 'warning', listItems: listInvalidLicenses },
  noCertificate: { icon: 'award', tone: 'warning', listItems: listMissingCertificates },
  refusedScan: { icon: 'maximize', tone: 'warning', listItems: listOpenScans },
  noCheckOut: { icon: 'log-out', tone: 'warning', listItems: listMissingCheckOuts },
  workWithoutTbm: { icon: 'layers', tone: 'warning', listItems: listWorksWithoutTbm },
};

/** Returns the categories that have items, most urgent first. */
export function buildAttentionGroups(data: SiteData): AttentionGroup[] {
  const onSiteIds = getOnSiteUserIds(data.attendance, data.refusedScans, data.now);
  return (Object.keys(CATEGORIES) as Category[])
    .map(category => ({ category, items: CATEGORIES[category].listItems(data, onSiteIds) }))
    .filter(group => group.items.length > 0);
}

export function countItems(groups: readonly AttentionGroup[]): number {
  return groups.reduce((itemCount, group) => itemCount + group.items.length, 0);
}
