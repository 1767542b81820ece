import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile } from '../../../shared/components/CountTile';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useTodayDocuments } from '../viewmodels/useTodayDocuments';

export function DocumentsTile(): ReactNode {
  const { t } = useTranslation('webDocuments');
  const navigation = useStackNavigation();
  return (
    <CountTile
      icon="file-text"
      count={useTodayDocuments().length}
      label={t('title')}
      onPress={() => navigation.navigate('WebDocuments')}
    />
  );
}
