import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { RecordOf } from '../../../shared/api/types';
import { colors } from '../../../shared/theme';
import { WorkRow } from '../../dailyWorks';
import type { DraftOpener } from '../viewmodels/useOpenDraft';

interface Props {
  work: RecordOf<'dailyWork'>;
  opener: DraftOpener;
  trailing: ReactNode;
}

export function StartTbmRow({ work, opener, trailing }: Props): ReactNode {
  return (
    <WorkRow
      work={work}
      trailing={opener.busyKey === work.id ? <ActivityIndicator color={colors.action} /> : trailing}
      onPress={() => opener.openDraft('tbm', work.id)}
    />
  );
}
