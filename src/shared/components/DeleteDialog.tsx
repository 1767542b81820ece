import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

type Props = Pick<
  ComponentProps<typeof ConfirmDialog>,
  'title' | 'message' | 'onConfirm' | 'onClose'
> & {
  /** Default: "Delete". */
  confirmLabel?: string;
};

/** Asks before a record or a draft is deleted. */
export function DeleteDialog({ confirmLabel, ...dialog }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialog}
      icon="trash-2"
      tone="danger"
      confirmLabel={confirmLabel ?? t('delete')}
    />
  );
}
