import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { formatDateTime } from '../../../shared/utils/siteTime';
import { describeValues } from '../services/descriptions';
import type { Attendance } from '../services/types';

export function HistorySection({
  record,
  today,
}: {
  record: Attendance;
  today: string;
}): ReactNode {
  const { t } = useTranslation('attendance');
  return (
    <Section title={t('history.title')}>
      <RowGroup>
        {record.history.map(({ action, actorName, changedAt, reason, previousValues }, index) => {
          const lines = [
            formatDateTime(changedAt, today),
            reason && t('history.reason', { reason }),
            previousValues &&
              t('history.before', { values: describeValues(previousValues, record.date) }),
          ];
          return (
            <Row
              key={index}
              title={t(`history.${action}`, { name: getDisplayName(actorName) })}
              subtitle={lines.filter(Boolean).join('\n')}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
