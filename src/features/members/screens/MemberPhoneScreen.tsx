import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { Notice } from '../../../shared/components/Notice';
import { TextField } from '../../../shared/forms/TextField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { MissingMember } from '../components/MissingMember';
import type { Member } from '../services/memberFilters';
import { useMember } from '../viewmodels/useMember';
import { useMemberPhoneForm } from '../viewmodels/useMemberPhoneForm';

function MemberPhoneForm({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const form = useMemberPhoneForm(member);
  return (
    <FormContainer
      title={t('addPhone.title')}
      subtitle={member.name}
      form={form}
      footer={
        <Button label={t('common:save')} onPress={form.submitForm} isBusy={form.isSubmitting} />
      }
    >
      <Card>
        <TextField
          label={t('phone')}
          isRequired
          hint={t('addPhone.hint')}
          placeholder="010-1234-5678"
          keyboardType="phone-pad"
          autoComplete="off"
          value={form.values.phone}
          error={form.errors.phone}
          onChangeText={phone => form.updateValues({ phone })}
        />
      </Card>
      <Notice tone="warning" icon="alert-triangle" text={t('addPhone.warning')} />
    </FormContainer>
  );
}

export function MemberPhoneScreen({ route }: ScreenProps<'MemberPhone'>): ReactNode {
  const member = useMember(route.params.userId);
  return member ? <MemberPhoneForm member={member} /> : <MissingMember />;
}
