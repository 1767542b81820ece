import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row, RowGroup } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useToday } from '../../../shared/sync/useServerTime';

export function WorkerLinks(): ReactNode {
  const { t } = useTranslation('attendance');
  const navigation = useStackNavigation();
  const { userId } = useSite();
  const date = useToday();
  return (
    <RowGroup>
      <Row
        title={t('report.title')}
        subtitle={t('report.help')}
        leading={<IconBadge icon="thermometer" tone="danger" />}
        onPress={() => navigation.navigate('HealthReport')}
      />
      <Row
        title={t('home.myRecord')}
        subtitle={t('home.myRecordHelp')}
        leading={<IconBadge icon="calendar" />}
        onPress={() => navigation.navigate('WorkerDay', { userId, date })}
      />
    </RowGroup>
  );
}
