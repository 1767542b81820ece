export {
  getItemLabel,
  type GetListLabel,
  type ListEntry,
  type ListItem,
  type ListKind,
} from './services/listLabels';
export { useListLabel, useListOptions, useSiteList } from './viewmodels/useSiteList';
