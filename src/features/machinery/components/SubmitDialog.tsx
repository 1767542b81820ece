import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import type { InspectionDraft } from '../services/drafts';
import { hasFailedItem } from '../services/inspections';

interface Props {
  draft: InspectionDraft;
  onConfirm(): Promise<void> | void;
  onClose(): void;
}

export function SubmitDialog({ draft, ...actions }: Props): ReactNode {
  const { t } = useTranslation('machinery');
  const hasFailure = hasFailedItem(draft.items);
  const passOutcome = draft.reinspectionOfId ? 'cleared' : 'passed';
  return (
    <ConfirmDialog
      icon={hasFailure ? 'slash' : 'check'}
      tone={hasFailure ? 'danger' : 'info'}
      title={t('confirm.title')}
      message={t(`confirm.${hasFailure ? 'failed' : passOutcome}`)}
      confirmLabel={t('confirm.action')}
      {...actions}
    />
  );
}
