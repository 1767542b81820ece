import type { Feature } from '../../shared/feature/feature';
import { MembersRow, MembersTile } from './components/MemberLinks';
import { MembershipEndToast } from './components/MembershipEndToast';
import './routes';
import { AddMemberScreen } from './screens/AddMemberScreen';
import { EditMemberScreen } from './screens/EditMemberScreen';
import { MemberDetailScreen } from './screens/MemberDetailScreen';
import { MemberPhoneScreen } from './screens/MemberPhoneScreen';
import { MembersScreen } from './screens/MembersScreen';

export { MEMBER_FILTERS } from './services/memberFilters';

export const membersFeature: Feature = {
  screens: [
    { name: 'Members', component: MembersScreen, access: 'admin' },
    { name: 'MemberDetail', component: MemberDetailScreen, access: 'admin' },
    { name: 'AddMember', component: AddMemberScreen, access: 'admin' },
    { name: 'EditMember', component: EditMemberScreen, access: 'admin' },
    { name: 'MemberPhone', component: MemberPhoneScreen, access: 'admin' },
  ],
  slots: {
    settingsRows: [MembersRow],
    adminSecondaryTiles: [MembersTile],
    background: [MembershipEndToast],
  },
};
