import { useDraft } from '../../../shared/forms/useDraft';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import type { Schemas } from '../../../shared/api/types';
import type { SignatureRequest } from '../../signatures';
import { addUserIds, removeUserIds } from '../services/members';

interface AttendeeChanges {
  selectedIds: string[];
  signedIds: ReadonlySet<string>;
  changeSelection(selectedIds: string[]): void;
  saveChanges(): Promise<void>;
}

const NO_CHANGES: Schemas['ChangeAttendeesInput'] = { addedUserIds: [], removedUserIds: [] };

/** Unsaved additions and removals during signing. As a difference, they keep another administrator's changes. */
export function useAttendeeChanges(
  documentId: string,
  requests: SignatureRequest[],
): AttendeeChanges {
  const { api, feed } = useUserServices();
  const { siteId } = useSite();
  const [changes = NO_CHANGES, saveDraft] = useDraft<Schemas['ChangeAttendeesInput']>(
    `attendeeChanges_${documentId}`,
  );
  const attendees = requests.filter(request => request.signerRole === 'attendee');
  const attendeeIds = attendees.map(request => request.userId);
  const signedIds = new Set(
    attendees.filter(request => request.status === 'signed').map(request => request.userId),
  );
  const removedUserIds = removeUserIds(changes.removedUserIds, signedIds);
  return {
    selectedIds: addUserIds(removeUserIds(attendeeIds, removedUserIds), changes.addedUserIds),
    signedIds,
    changeSelection: selectedIds =>
      saveDraft({
        addedUserIds: removeUserIds(selectedIds, attendeeIds),
        removedUserIds: removeUserIds(attendeeIds, selectedIds),
      }),
    async saveChanges() {
      if (changes.addedUserIds.length + removedUserIds.length > 0) {
        await api.post('/signed-documents/{id}/attendees', {
          params: { id: documentId },
          body: { ...changes, removedUserIds },
        });
        await feed.pullSite(siteId);
      }
      saveDraft(undefined);
    },
  };
}
