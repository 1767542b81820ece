import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { RowContent } from '../../../shared/components/Row';
import { Touchable } from '../../../shared/components/Touchable';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { spacing } from '../../../shared/theme';
import { toListItem } from '../services/entryValues';
import { getItemLabel } from '../services/listLabels';
import { ItemFields, type ItemFieldsProps } from './ItemFields';

/** One child of an entry. It expands when it is new, tapped or invalid. */
export function ChildCard({
  onRemove,
  ...fields
}: ItemFieldsProps & { onRemove(): void }): ReactNode {
  const { t } = useTranslation('lists');
  const { language } = useLanguage();
  const item = toListItem(fields.values);
  const [isExpanded, setIsExpanded] = useState(item.name === '');
  if (!isExpanded && Object.values(fields.errors).some(Boolean)) {
    setIsExpanded(true);
  }
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <RowContent
          title={getItemLabel(item, language) || t('unnamed')}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.fields}>
          <ItemFields {...fields} />
          <Button
            label={t('removeChild')}
            icon="trash-2"
            variant="dangerLink"
            size="compact"
            onPress={onRemove}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  fields: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
