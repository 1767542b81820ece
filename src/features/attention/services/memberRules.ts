import type { Destination } from '../../../shared/navigation/routes';
import { groupBy, sortBy } from '../../../shared/utils/collections';
import { listOpenShifts } from '../../attendance';
import { getLicenseStatus } from '../../credentials';
import { MEMBER_FILTERS } from '../../members';
import type { AttentionItem, Member, SiteData } from './types';

/** By crew and then by name, because an administrator finds people through their crew. */
function sortMembers(members: readonly Member[]): Member[] {
  return sortBy(members, ({ crew, name, id }) => `${crew ?? ''}\n${name.toLowerCase()}\n${id}`);
}

/** Returns the log that can still take attendees if there is exactly one; otherwise the list. */
function getAttendeeDestination({ signedDocuments, today }: SiteData): Destination {
  const [log, ...otherLogs] = signedDocuments.filter(
    ({ kind, date, status }) => kind === 'tbm' && date === today && status !== 'locked',
  );
  return log && otherLogs.length === 0
    ? { name: 'SignedDocument', params: { documentId: log.id } }
    : { name: 'SignedDocuments' };
}

/** A TBM counts from the date on which the shift began, so midnight lists no night worker. */
export function listUnsignedWorkers(data: SiteData, onSiteIds: Set<string>): AttentionItem[] {
  const shiftDateByUserId = new Map(
    listOpenShifts(data.attendance, data.now).map(({ userId, date }) => [userId, date]),
  );
  const requestsByUserId = groupBy(
    data.signatureRequests.filter(
      ({ docKind, docDate, userId }) =>
        docKind === 'tbm' && docDate >= (shiftDateByUserId.get(userId) ?? data.today),
    ),
    request => request.userId,
  );
  const attendeeDestination = getAttendeeDestination(data);
  const unsignedMembers = data.members.filter(
    ({ userId, removedAt }) =>
      !removedAt &&
      onSiteIds.has(userId) &&
      !requestsByUserId.get(userId)?.some(request => request.status === 'signed'),
  );
  return sortMembers(unsignedMembers).map(member => {
    const request = requestsByUserId.get(member.userId)?.[0];
    return {
      category: 'unsignedTbm',
      id: member.id,
      member,
      isAttendee: request !== undefined,
      destination: request
        ? { name: 'SignedDocument', params: { documentId: request.docId } }
        : attendeeDestination,
    };
  });
}

/** Today's operators with a missing or expired licence, and anyone on site with an expired one. */
export function listInvalidLicenses(data: SiteData, onSiteIds: Set<string>): AttentionItem[] {
  const inspectionByOperatorId = new Map(
    data.machineStatus.todayInspections.map(inspection => [inspection.operatorUserId, inspection]),
  );
  const unlicensedMembers = data.members.filter(member => {
    const isOperator = inspectionByOperatorId.has(member.userId);
    if (member.removedAt || !(isOperator || onSiteIds.has(member.userId))) {
      return false;
    }
    const status = getLicenseStatus(member, data.today);
    return status === 'expired' || (status === 'missing' && isOperator);
  });
  return sortMembers(unlicensedMembers).map(member => ({
    category: 'invalidLicense',
    id: member.id,
    member,
    inspection: inspectionByOperatorId.get(member.userId),
    destination: { name: 'MemberDetail', params: { userId: member.userId } },
  }));
}

/** Workers on site come first. */
export function listMissingCertificates(data: SiteData, onSiteIds: Set<string>): AttentionItem[] {
  const members = sortMembers(data.members.filter(MEMBER_FILTERS.noCertificate));
  return sortBy(members, ({ userId }) => (onSiteIds.has(userId) ? 0 : 1)).map(member => ({
    category: 'noCertificate',
    id: member.id,
    member,
    isOnSite: onSiteIds.has(member.userId),
    destination: { name: 'MemberDetail', params: { userId: member.userId } },
  }));
}
