import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Role } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { Row, RowGroup } from '../../../shared/components/Row';
import { colors } from '../../../shared/theme';
import { useAction } from '../../../shared/utils/useAction';

interface Props {
  onCreate(role: Role): Promise<void>;
  onClose(): void;
}

export function NewInviteDialog({ onCreate, onClose }: Props): ReactNode {
  const { t } = useTranslation(['invites', 'common']);
  const creation = useAction((role: Role) => onCreate(role).then(onClose));
  return (
    <Dialog icon="key" title={t('createTitle')} onClose={onClose}>
      <RowGroup>
        <Row
          title={t('roles.worker')}
          subtitle={t('workerTerms')}
          onPress={() => creation.run('worker')}
        />
        <Row
          title={t('roles.admin')}
          subtitle={t('adminTerms')}
          onPress={() => creation.run('admin')}
        />
      </RowGroup>
      {creation.isRunning && <ActivityIndicator color={colors.action} />}
      <ErrorNotice message={creation.errorMessage} />
      <Button label={t('common:cancel')} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
