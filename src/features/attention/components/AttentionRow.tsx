import type { ReactNode } from 'react';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row } from '../../../shared/components/Row';
import { openDestination } from '../../../shared/navigation/openDestination';
import { useStackNavigation } from '../../../shared/navigation/routes';
import type { ItemText } from '../services/describeItem';
import { CATEGORIES } from '../services/groups';
import type { AttentionItem } from '../services/types';

export function AttentionRow({ item, ...text }: ItemText & { item: AttentionItem }): ReactNode {
  const navigation = useStackNavigation();
  const { icon, tone } = CATEGORIES[item.category];
  return (
    <Row
      {...text}
      leading={<IconBadge icon={icon} tone={tone} />}
      onPress={() => openDestination(navigation, item.destination)}
    />
  );
}
