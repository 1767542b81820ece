import type { ReactNode } from 'react';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row } from '../../../shared/components/Row';
import { joinDetails } from '../../../shared/utils/text';
import { useListLabel } from '../../lists';
import type { DailyWork } from '../services/works';

interface Props {
  work: DailyWork;
  trailing?: ReactNode;
  onPress?(): void;
}

export function WorkRow({ work, trailing, onPress }: Props): ReactNode {
  const getLabel = useListLabel('workTypes');
  return (
    <Row
      title={getLabel(work.detailType)}
      subtitle={joinDetails(getLabel(work.workType), work.location)}
      leading={<IconBadge icon="layers" />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
