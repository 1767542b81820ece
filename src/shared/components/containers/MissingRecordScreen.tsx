import type { ComponentProps, ReactNode } from 'react';
import { useFeedState } from '../../sync/useRecords';
import { StateMessage } from '../StateMessage';
import { DetailContainer } from './DetailContainer';

interface Props extends Pick<ComponentProps<typeof StateMessage>, 'icon' | 'title' | 'message'> {
  headerTitle: string;
}

/** Replaces a record's screen: the feed's load state, then why the cache lacks the record. */
export function MissingRecordScreen({ headerTitle, ...state }: Props): ReactNode {
  return (
    <DetailContainer
      title={headerTitle}
      loadState={useFeedState()}
      emptyState={<StateMessage tone="neutral" {...state} />}
    />
  );
}
