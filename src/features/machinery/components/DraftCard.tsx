import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { colors } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import { LicenseNotice } from '../../credentials';
import { countAnswers, type InspectionDraft } from '../services/drafts';
import { useOperator } from '../viewmodels/useOperator';
import { MachineSummary } from './MachineSummary';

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
      <MachineSummary machine={draft} status="draft" details={details} />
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
