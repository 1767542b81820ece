import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import type { RollCall, RollCallKind } from '../services/rollCalls';
import { useRollCallActions } from '../viewmodels/useRollCallActions';

interface Props {
  kind: RollCallKind;
  /** Raises this roll call's alarm, in place of starting another. */
  openRollCall?: RollCall;
  onStarted?(rollCallId: string): void;
  onClose(): void;
}

export function StartDialog({ kind, openRollCall, onStarted, onClose }: Props): ReactNode {
  const { t } = useTranslation('rollCall');
  const { startRollCall } = useRollCallActions();
  return (
    <ConfirmDialog
      icon="log-out"
      tone={kind === 'real' ? 'danger' : 'info'}
      title={t(`start.${kind}.title`)}
      message={t(`start.${kind}.message`)}
      confirmLabel={t(`start.${kind}.confirm`)}
      onConfirm={() => startRollCall(kind, openRollCall).then(onStarted)}
      onClose={onClose}
    />
  );
}
