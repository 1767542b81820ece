import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row, RowGroup } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRecords } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';

export function MemberAttendanceRow({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('attendance');
  const navigation = useStackNavigation();
  const date = useToday();
  const member = useRecords('member').find(record => record.userId === userId);
  return (
    member?.role === 'worker' && (
      <RowGroup>
        <Row
          title={t('day.recordTitle')}
          subtitle={t('home.myRecordHelp')}
          leading={<IconBadge icon="calendar" />}
          onPress={() => navigation.navigate('WorkerDay', { userId, date })}
        />
      </RowGroup>
    )
  );
}
