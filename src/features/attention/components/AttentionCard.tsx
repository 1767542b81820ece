import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Pill } from '../../../shared/components/Pill';
import { Row, RowGroup } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { CATEGORIES, countItems } from '../services/groups';
import { useAttentionGroups } from '../viewmodels/useAttentionGroups';

/** The total and the most urgent category. It renders nothing while there are no items. */
export function AttentionCard(): ReactNode {
  const { t } = useTranslation('attention');
  const navigation = useStackNavigation();
  const groups = useAttentionGroups();
  // A stop-work request has its own banner on Admin home.
  const firstGroup = groups.find(group => group.category !== 'stopWork') ?? groups[0];
  if (!firstGroup) {
    return null;
  }
  const hasDanger = groups.some(({ category }) => CATEGORIES[category].tone === 'danger');
  const tone = hasDanger ? 'danger' : 'warning';
  return (
    <RowGroup>
      <Row
        title={t('title')}
        subtitle={t('categoryCount', {
          category: t(`categories.${firstGroup.category}`),
          total: firstGroup.items.length,
        })}
        leading={<IconBadge icon="list" tone={tone} />}
        trailing={<Pill tone={tone} label={String(countItems(groups))} />}
        hasChevron
        onPress={() => navigation.navigate('Attention')}
      />
    </RowGroup>
  );
}
