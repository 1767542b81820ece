import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../shared/components/Icon';
import { IconBadge } from '../../../shared/components/IconBadge';
import { RowContent } from '../../../shared/components/Row';
import { Touchable } from '../../../shared/components/Touchable';
import { inputStyles } from '../../../shared/forms/FieldFrame';
import { colors } from '../../../shared/theme';
import type { RecordExport } from '../services/exportRequests';

export const FORMAT_ICONS = { pdf: 'file-text', xlsx: 'grid' } as const;

interface Props {
  format: RecordExport['format'];
  isSelected: boolean;
  onPress(): void;
}

export function FormatOption({ format, isSelected, onPress }: Props): ReactNode {
  const { t } = useTranslation('exports');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[inputStyles.box, isSelected && inputStyles.focused]}
    >
      <RowContent
        leading={<IconBadge icon={FORMAT_ICONS[format]} isSolid={isSelected} />}
        title={t(`formats.${format}.title`)}
        subtitle={t(`formats.${format}.contents`)}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'circle'}
            color={isSelected ? colors.action : colors.inputBorder}
          />
        }
      />
    </Touchable>
  );
}
