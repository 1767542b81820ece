import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile } from '../../../shared/components/CountTile';
import { SummaryCount } from '../../../shared/components/SummaryPanel';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRecords } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { useSignatureRequests } from '../../signatures';
import { countAwaitedSignatures } from '../services/progress';

export function UnsignedCount(): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const navigation = useStackNavigation();
  const count = countAwaitedSignatures(useSignatureRequests(), useToday());
  return (
    <SummaryCount
      count={count}
      label={t('unsigned')}
      tone="warning"
      onPress={() => navigation.navigate('SignedDocuments')}
    />
  );
}

export function SignedDocumentsTile(): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const navigation = useStackNavigation();
  const today = useToday();
  const count = useRecords('signedDocument').filter(document => document.date === today).length;
  return (
    <CountTile
      icon="message-square"
      count={count}
      label={t('title')}
      onPress={() => navigation.navigate('SignedDocuments')}
    />
  );
}
