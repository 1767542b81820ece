import type { Feature } from '../../shared/feature/feature';
import { SiteListsRow } from './components/SiteListsRow';
import './routes';
import { ListEntryFormScreen } from './screens/ListEntryFormScreen';
import { SiteListScreen } from './screens/SiteListScreen';
import { SiteListsScreen } from './screens/SiteListsScreen';

export { getItemLabel, type GetListLabel, type ListEntry } from './services/listLabels';
export { readListLabel } from './services/readListLabel';
export { useMemberLabels } from './viewmodels/useMemberLabels';
export { useListLabel, useListOptions, useSiteList } from './viewmodels/useSiteList';

export const listsFeature: Feature = {
  screens: [
    { name: 'SiteLists', component: SiteListsScreen, access: 'admin' },
    { name: 'SiteList', component: SiteListScreen, access: 'admin' },
    { name: 'ListEntryForm', component: ListEntryFormScreen, access: 'admin' },
  ],
  slots: { settingsRows: [SiteListsRow] },
};
