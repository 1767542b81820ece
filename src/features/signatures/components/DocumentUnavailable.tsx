import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../shared/components/StateMessage';

export function DocumentUnavailable(): ReactNode {
  const { t } = useTranslation('signatures');
  return (
    <StateMessage
      icon="file"
      tone="neutral"
      title={t('unavailableTitle')}
      message={t('unavailableMessage')}
    />
  );
}
