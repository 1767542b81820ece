import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ProfileFields } from '../../profile';
import { MissingMember } from '../components/MissingMember';
import type { Member } from '../services/memberFilters';
import { useEditMemberForm } from '../viewmodels/useEditMemberForm';
import { useMember } from '../viewmodels/useMember';

function EditMemberForm({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const form = useEditMemberForm(member);
  return (
    <FormContainer
      title={t('editTitle')}
      subtitle={member.name}
      form={form}
      footer={
        <Button label={t('common:save')} onPress={form.submitForm} isBusy={form.isSubmitting} />
      }
    >
      <ProfileFields
        values={form.values}
        errors={form.errors}
        nameHint={t('editHint')}
        onChange={form.updateValues}
      />
    </FormContainer>
  );
}

export function EditMemberScreen({ route }: ScreenProps<'EditMember'>): ReactNode {
  const member = useMember(route.params.userId);
  return member ? <EditMemberForm member={member} /> : <MissingMember />;
}
