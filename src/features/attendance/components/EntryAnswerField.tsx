import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../shared/components/Chip';
import { FieldFrame } from '../../../shared/forms/FieldFrame';
import { DeclarationDetails } from './DeclarationDetails';

interface Props extends ComponentProps<typeof DeclarationDetails> {
  isRequired: boolean;
}

/** A worker's answer as an administrator enters it. */
export function EntryAnswerField({ isRequired, ...props }: Props): ReactNode {
  const { t } = useTranslation('attendance');
  const { kind, declaration, errors, onChange } = props;
  const group = kind === 'injury' ? 'injury' : 'health';
  return (
    <>
      <FieldFrame label={t(`${group}.label`)} isRequired={isRequired} error={errors[kind]}>
        <ChipGroup>
          {[false, true].map(isPositive => (
            <Chip
              key={String(isPositive)}
              label={t(isPositive ? `${group}.positive` : `${group}.negative`)}
              isSelected={declaration.isPositive === isPositive}
              onPress={() => onChange({ ...declaration, isPositive })}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      {declaration.isPositive && <DeclarationDetails {...props} />}
    </>
  );
}
