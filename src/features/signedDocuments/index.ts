import type { Feature } from '../../shared/feature/feature';
import { SignedDocumentsTile, UnsignedCount } from './components/HomeCounts';
import { RequestSignaturesButton } from './components/RequestSignaturesButton';
import { WorkTbmStatus } from './components/StatusPill';
import './routes';
import { AppendNoteScreen } from './screens/AppendNoteScreen';
import { AttendeePickerScreen } from './screens/AttendeePickerScreen';
import { DocumentAttendeesScreen } from './screens/DocumentAttendeesScreen';
import { KeyHazardPickerScreen } from './screens/KeyHazardPickerScreen';
import { LeaderPickerScreen } from './screens/LeaderPickerScreen';
import { SignedDocumentScreen } from './screens/SignedDocumentScreen';
import { SignedDocumentsScreen } from './screens/SignedDocumentsScreen';
import { TbmWorkPickerScreen } from './screens/TbmWorkPickerScreen';

export const signedDocumentsFeature: Feature = {
  screens: [
    { name: 'SignedDocuments', component: SignedDocumentsScreen, access: 'admin' },
    { name: 'SignedDocument', component: SignedDocumentScreen, access: 'admin' },
    { name: 'TbmWorkPicker', component: TbmWorkPickerScreen, access: 'admin' },
    { name: 'AttendeePicker', component: AttendeePickerScreen, access: 'admin' },
    { name: 'LeaderPicker', component: LeaderPickerScreen, access: 'admin' },
    { name: 'KeyHazardPicker', component: KeyHazardPickerScreen, access: 'admin' },
    { name: 'DocumentAttendees', component: DocumentAttendeesScreen, access: 'admin' },
    { name: 'AppendNote', component: AppendNoteScreen, access: 'admin' },
  ],
  slots: {
    adminCounts: [UnsignedCount],
    adminTiles: [SignedDocumentsTile],
    dailyWorkStatus: [WorkTbmStatus],
    webDocumentActions: [RequestSignaturesButton],
  },
};
