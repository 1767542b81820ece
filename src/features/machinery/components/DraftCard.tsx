import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { IconBadge } from '../../../shared/components/IconBadge';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { RowContent } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { colors } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import { LicenseNotice } from '../../credentials';
import { countAnswers, type InspectionDraft } from '../services/drafts';
import { getMachineLabel } from '../services/labels';
import { useOperator } from '../viewmodels/useOperator';
import { StatusPill } from './StatusPill';

export function DraftCard({ draft, today }: { draft: InspectionDraft; today: string }): ReactNode {
  const { t } = useTranslation('machinery');
  const navigation = useStackNavigation();
  const operator = useOperator(draft.operatorUserId);
  const answered = countAnswers(draft);
  const total = draft.items.length;
  const details = joinDetails(
    operator?.name,
    t('progress', { answered, total }),
    draft.reinspectionOfId && t('reinspection'),
  );
  return (
    <Card onPress={() => navigation.navigate('MachineChecklist', { draftId: draft.id })}>
      <RowContent
        title={getMachineLabel(draft)}
        subtitle={`${draft.regNo}\n${details}`}
        leading={<IconBadge icon="truck" />}
        trailing={<StatusPill status="draft" />}
      />
      {answered > 0 && (
        <ProgressBar
          isOnLight
          value={answered}
          max={total}
          label={t('answered')}
          color={colors.action}
        />
      )}
      {operator && <LicenseNotice member={operator} today={today} isRequired />}
    </Card>
  );
}
