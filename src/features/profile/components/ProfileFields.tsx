import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { SelectField } from '../../../shared/forms/SelectField';
import { TextField } from '../../../shared/forms/TextField';
import type { FormErrors } from '../../../shared/forms/useForm';
import { useListOptions } from '../../lists';
import type { ProfileValues } from '../services/profileValues';

interface Props {
  values: ProfileValues;
  errors: FormErrors;
  nameHint?: string;
  isJobRequired?: boolean;
  onChange(changes: Partial<ProfileValues>): void;
}

export function ProfileFields({
  values,
  errors,
  nameHint,
  isJobRequired,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('profile');
  const upperJobs = useListOptions('jobs');
  const lowerJobs = useListOptions('jobs', values.upperJob);
  const crews = useListOptions('crews');
  return (
    <Card>
      <TextField
        label={t('name')}
        isRequired
        hint={nameHint}
        autoCapitalize="words"
        autoCorrect={false}
        value={values.name}
        error={errors.name}
        onChangeText={name => onChange({ name })}
      />
      <SelectField
        label={t('upperJob')}
        isRequired={isJobRequired}
        options={upperJobs}
        value={values.upperJob}
        error={errors.upperJob}
        onChange={upperJob => onChange({ upperJob, lowerJob: '' })}
      />
      {(lowerJobs.length > 0 || values.lowerJob !== '') && (
        <SelectField
          label={t('lowerJob')}
          isRequired={isJobRequired}
          options={lowerJobs}
          value={values.lowerJob}
          error={errors.lowerJob}
          onChange={lowerJob => onChange({ lowerJob })}
        />
      )}
      {(crews.length > 0 || values.crew !== '') && (
        <SelectField
          label={t('crew')}
          options={crews}
          value={values.crew}
          onChange={crew => onChange({ crew })}
        />
      )}
    </Card>
  );
}
