import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../shared/components/Chip';
import { FieldFrame } from '../../../shared/forms/FieldFrame';
import { TextField } from '../../../shared/forms/TextField';
import type { FormErrors } from '../../../shared/forms/useForm';
import {
  BODY_PARTS,
  getActivePhraseKey,
  NOTE_LIMIT,
  PHRASE_KEYS,
  selectPhrase,
  type Declaration,
} from '../services/declaration';
import type { DeclarationKind } from '../services/types';

interface Props {
  kind: DeclarationKind;
  declaration: Declaration;
  errors: FormErrors;
  onChange(declaration: Declaration): void;
}

/** The body part, one-tap phrases and note of an illness or an injury. */
export function DeclarationDetails({ kind, declaration, errors, onChange }: Props): ReactNode {
  const { t } = useTranslation('attendance');
  const activePhraseKey = getActivePhraseKey(declaration);
  return (
    <>
      {kind === 'injury' && (
        <FieldFrame label={t('injury.partLabel')} isRequired error={errors.injuryPart}>
          <ChipGroup>
            {BODY_PARTS.map(injuryPart => (
              <Chip
                key={injuryPart}
                label={t(`bodyParts.${injuryPart}`)}
                isSelected={injuryPart === declaration.injuryPart}
                onPress={() => onChange({ ...declaration, injuryPart })}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
      )}
      <TextField
        label={t(kind === 'injury' ? 'injury.noteLabel' : 'health.noteLabel')}
        isRequired
        multiline
        placeholder={t('declaration.notePlaceholder')}
        hint={t('declaration.privacy')}
        maxCharacterCount={NOTE_LIMIT.max}
        error={errors[`${kind}Note`]}
        value={declaration.note}
        onChangeText={note => onChange({ ...declaration, note })}
      >
        <ChipGroup>
          {PHRASE_KEYS[kind].map(key => (
            <Chip
              key={key}
              label={t(`phrases.${key}`)}
              isSelected={key === activePhraseKey}
              onPress={() => onChange(selectPhrase(declaration, key))}
            />
          ))}
        </ChipGroup>
      </TextField>
    </>
  );
}
