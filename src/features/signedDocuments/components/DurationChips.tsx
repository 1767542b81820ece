import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../shared/components/Chip';

interface Props {
  minuteOptions: number[];
  minutes?: number;
  /** A tap on the selected chip passes undefined. */
  onChange(minutes?: number): void;
}

export function DurationChips({ minuteOptions, minutes, onChange }: Props): ReactNode {
  const { t } = useTranslation('signedDocuments');
  return (
    <ChipGroup>
      {minuteOptions.map(option => (
        <Chip
          key={option}
          label={t('minutes', { minutes: option })}
          isSelected={option === minutes}
          onPress={() => onChange(option === minutes ? undefined : option)}
        />
      ))}
    </ChipGroup>
  );
}
