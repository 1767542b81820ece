import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { colors } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import type { AttentionGroup } from '../services/types';
import { useItemDescription } from '../viewmodels/useItemDescription';
import { AttentionRow } from './AttentionRow';

const MAX_ROW_COUNT = 4;

/** In a group of over `MAX_ROW_COUNT` items, the last row opens the whole category. */
export function GroupSection({ category, items }: AttentionGroup): ReactNode {
  const { t } = useTranslation('attention');
  const navigation = useStackNavigation();
  const describeItem = useItemDescription();
  const isTruncated = items.length > MAX_ROW_COUNT;
  const visibleItems = isTruncated ? items.slice(0, MAX_ROW_COUNT - 1) : items;
  return (
    <Section title={joinDetails(t(`categories.${category}`), String(items.length))}>
      <RowGroup>
        {visibleItems.map(item => (
          <AttentionRow key={item.id} item={item} {...describeItem(item)} />
        ))}
        {isTruncated && (
          <Row
            title={t('showAll', { total: items.length })}
            titleColor={colors.action}
            onPress={() => navigation.navigate('AttentionCategory', { category })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
