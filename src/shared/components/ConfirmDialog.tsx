import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../utils/useAction';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { ErrorNotice } from './ErrorNotice';

interface Props extends Omit<DialogProps, 'children'> {
  confirmLabel: string;
  /** The dialog closes when this resolves, and shows the reason when it rejects. */
  onConfirm(): Promise<unknown> | void;
  children?: ReactNode;
}

/** Asks before a destructive or permanent action. */
export function ConfirmDialog({ confirmLabel, onConfirm, children, ...dialog }: Props): ReactNode {
  const { t } = useTranslation();
  const confirmation = useAction(async () => {
    await onConfirm();
    dialog.onClose();
  });
  return (
    <Dialog {...dialog}>
      {children}
      <ErrorNotice message={confirmation.errorMessage} />
      <Button
        label={confirmLabel}
        variant={dialog.tone === 'danger' ? 'danger' : 'primary'}
        onPress={confirmation.run}
        isBusy={confirmation.isRunning}
      />
      <Button label={t('cancel')} variant="secondary" onPress={dialog.onClose} />
    </Dialog>
  );
}
