import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { Notice } from '../../../shared/components/Notice';
import { FieldFrame } from '../../../shared/forms/FieldFrame';
import { PickerBox } from '../../../shared/forms/PickerBox';
import { SelectField } from '../../../shared/forms/SelectField';
import { TextField } from '../../../shared/forms/TextField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatDate } from '../../../shared/utils/siteTime';
import { LicenseNotice } from '../../credentials';
import { useListOptions } from '../../lists';
import { ReinspectionNotice } from '../components/ReinspectionNotice';
import { getMachineLabel } from '../services/labels';
import { useMachineFormViewModel } from '../viewmodels/useMachineFormViewModel';
import { useOperator } from '../viewmodels/useOperator';

export function MachineFormScreen({ route }: ScreenProps<'MachineForm'>): ReactNode {
  const { t } = useTranslation(['machinery', 'common']);
  const today = useToday();
  const typeOptions = useListOptions('machineTypes');
  const { form, draft, failure, todayInspection, openOperatorPicker } = useMachineFormViewModel(
    route.params?.draftId,
  );
  const { values, errors, updateValues } = form;
  const operator = useOperator(values.operatorUserId);
  return (
    <FormContainer
      form={form}
      title={t(draft ? 'editMachine' : 'addMachine')}
      subtitle={draft ? getMachineLabel(draft) : formatDate(today)}
      footer={
        <Button label={t(draft ? 'common:save' : 'startInspection')} onPress={form.submitForm} />
      }
    >
      <Card>
        {!draft && (
          <SelectField
            label={t('machineType')}
            isRequired
            options={typeOptions}
            value={values.machineType}
            error={errors.machineType}
            onChange={machineType => updateValues({ machineType })}
          />
        )}
        <TextField
          label={t('regNo')}
          hint={t('regNoHint')}
          isRequired
          autoCorrect={false}
          autoCapitalize="characters"
          value={values.regNo}
          error={errors.regNo}
          onChangeText={regNo => updateValues({ regNo })}
        />
        {failure && <ReinspectionNotice failure={failure} />}
        {todayInspection && !failure && (
          <Notice tone="info" icon="info" text={t('alreadyInspected')} />
        )}
      </Card>
      <Card>
        <FieldFrame label={t('operator')} isRequired error={errors.operatorUserId}>
          <PickerBox
            label={t('operator')}
            text={operator?.name}
            icon="search"
            isInvalid={!!errors.operatorUserId}
            onPress={openOperatorPicker}
          />
        </FieldFrame>
        {operator && <LicenseNotice member={operator} today={today} isRequired />}
      </Card>
    </FormContainer>
  );
}
