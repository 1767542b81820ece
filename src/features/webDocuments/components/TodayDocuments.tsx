import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row, RowGroup } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useTodayDocuments } from '../viewmodels/useTodayDocuments';
import { DocumentRow } from './DocumentRow';

const MAX_ROW_COUNT = 6;

export function TodayDocuments(): ReactNode {
  const { t } = useTranslation('webDocuments');
  const navigation = useStackNavigation();
  const documents = useTodayDocuments();
  return (
    <Section
      title={t('todayTitle')}
      action={{ label: t('seeAll'), onPress: () => navigation.navigate('WebDocuments') }}
    >
      <RowGroup>
        {documents.slice(0, MAX_ROW_COUNT).map(document => (
          <DocumentRow key={document.id} document={document} />
        ))}
        {documents.length === 0 && (
          <Row title={t('noneToday')} leading={<IconBadge icon="file-text" tone="neutral" />} />
        )}
      </RowGroup>
    </Section>
  );
}
