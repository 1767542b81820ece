import i18next from 'i18next';
import { getDisplayName } from '../../../shared/i18n/displayName';
import {
  formatChosenDate,
  formatDate,
  formatDateTime,
  getSiteDate,
} from '../../../shared/utils/siteTime';
import { formatPhone, joinDetails } from '../../../shared/utils/text';
import { describeFlag } from '../../attendance';
import type { GetListLabel } from '../../lists';
import { getMachineLabel, type Inspection } from '../../machinery';
import { describeAge } from '../../stopWork';
import type { AttentionItem, Member } from './types';

export interface ItemText {
  title: string;
  subtitle: string;
}

interface DescriptionContext {
  now: Date;
  getCrewLabel: GetListLabel;
  getWorkLabel: GetListLabel;
}

function describeMachine(inspection: Inspection): string {
  return joinDetails(getMachineLabel(inspection), inspection.regNo);
}

function describeLicense({ licenseExpiry }: Member): string {
  return licenseExpiry
    ? i18next.t('credentials:notices.expired', { date: formatDate(licenseExpiry, 'withYear') })
    : i18next.t('credentials:notices.missing');
}

export function describeItem(
  item: AttentionItem,
  { now, getCrewLabel, getWorkLabel }: DescriptionContext,
): ItemText {
  const describeInstant = (instant: string): string => formatDateTime(instant, getSiteDate(now));
  const describePerson = (name: string, ...details: (string | false | undefined)[]): ItemText => ({
    title: getDisplayName(name),
    subtitle: joinDetails(...details),
  });
  const describeMember = (member: Member, ...details: (string | false | undefined)[]): ItemText =>
    describePerson(
      member.name || formatPhone(member.phone ?? ''),
      ...details,
      getCrewLabel(member.crew ?? ''),
    );

  switch (item.category) {
    case 'stopWork':
      return {
        title: item.request.location,
        subtitle: joinDetails(
          item.request.status !== 'sent' && i18next.t(`stopWork:status.${item.request.status}`),
          describeAge(item.request, now),
          item.request.record && getDisplayName(item.request.record.requesterName),
        ),
      };
    case 'healthFlag':
      return describePerson(
        item.flag.workerName,
        describeFlag(item.flag),
        describeInstant(item.flag.correctedAt),
      );
    case 'unsignedTbm':
      return describeMember(
        item.member,
        i18next.t(item.isAttendee ? 'attention:signaturePending' : 'attention:notAttendee'),
      );
    case 'failedMachine':
      return {
        title: describeMachine(item.inspection),
        subtitle: joinDetails(
          i18next.t('machinery:status.doNotUse'),
          describeInstant(item.inspection.occurredAt),
        ),
      };
    case 'invalidLicense':
      return describeMember(
        item.member,
        describeLicense(item.member),
        item.inspection && describeMachine(item.inspection),
      );
    case 'noCertificate':
      return describeMember(item.member, item.isOnSite && i18next.t('attention:onSite'));
    case 'refusedScan':
      return describePerson(
        item.scanGroup.workerName,
        ...new Set(
          item.scanGroup.scans.map(scan => i18next.t(`attendance:review.reasons.${scan.reason}`)),
        ),
        formatChosenDate(item.scanGroup.date, getSiteDate(now)),
      );
    case 'noCheckOut':
      return describePerson(
        item.record.workerName,
        i18next.t('attendance:home.checkedInAt', { time: describeInstant(item.record.checkInAt) }),
      );
    case 'workWithoutTbm':
      return {
        title: getWorkLabel(item.work.detailType),
        subtitle: joinDetails(
          item.work.location,
          item.hasDraft && i18next.t('attention:draftOnly'),
        ),
      };
  }
}
