import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { StateMessage } from '../../../shared/components/StateMessage';
import { useStackNavigation } from '../../../shared/navigation/routes';

export function DocumentUnavailable(): ReactNode {
  const { t } = useTranslation(['signatures', 'common']);
  const navigation = useStackNavigation();
  return (
    <StateMessage
      icon="file"
      tone="neutral"
      title={t('unavailableTitle')}
      message={t('unavailableMessage')}
    >
      <Button label={t('common:close')} variant="secondary" onPress={navigation.goBack} />
    </StateMessage>
  );
}
