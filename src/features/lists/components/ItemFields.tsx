import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../shared/forms/TextField';
import { LANGUAGE_NAMES } from '../../../shared/i18n/languages';
import { TRANSLATED_LANGUAGES, type ItemErrors, type ItemValues } from '../services/entryValues';

export interface ItemFieldsProps {
  values: ItemValues;
  errors: ItemErrors;
  onChange(changes: Partial<ItemValues>): void;
}

/** A name beside its translations, so that a rename does not leave them out of date unnoticed. */
export function ItemFields({ values, errors, onChange }: ItemFieldsProps): ReactNode {
  const { t } = useTranslation('lists');
  return (
    <>
      <TextField
        label={t('name')}
        hint={t('nameHint')}
        isRequired
        value={values.name}
        error={errors.name}
        onChangeText={name => onChange({ name })}
      />
      {TRANSLATED_LANGUAGES.map(code => (
        <TextField
          key={code}
          label={t('translationLabel', { language: LANGUAGE_NAMES[code] })}
          value={values[code]}
          error={errors[code]}
          onChangeText={text => onChange({ [code]: text })}
        />
      ))}
    </>
  );
}
