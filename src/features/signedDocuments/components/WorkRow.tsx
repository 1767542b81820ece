import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { RecordOf } from '../../../shared/api/types';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row } from '../../../shared/components/Row';
import { colors } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import { useListLabel } from '../../lists';
import type { DraftOpener } from '../viewmodels/useOpenDraft';

interface Props {
  work: RecordOf<'dailyWork'>;
  opener: DraftOpener;
  trailing?: ReactNode;
}

/** A row that starts the work's TBM log. */
export function WorkRow({ work, opener, trailing }: Props): ReactNode {
  const getLabel = useListLabel('workTypes');
  return (
    <Row
      title={getLabel(work.detailType)}
      subtitle={joinDetails(getLabel(work.workType), work.location)}
      leading={<IconBadge icon="layers" />}
      trailing={opener.busyKey === work.id ? <ActivityIndicator color={colors.action} /> : trailing}
      onPress={() => opener.openDraft('tbm', work.id)}
    />
  );
}
