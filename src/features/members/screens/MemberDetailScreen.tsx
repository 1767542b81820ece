import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { HeaderButton } from '../../../shared/components/HeaderButton';
import { Notice } from '../../../shared/components/Notice';
import { useDevice } from '../../../shared/device/DeviceContext';
import { Slot } from '../../../shared/feature/Slot';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useFeedState } from '../../../shared/sync/useRecords';
import { useAction } from '../../../shared/utils/useAction';
import { MemberActionRows } from '../components/MemberActionRows';
import { MemberProfileCard } from '../components/MemberProfileCard';
import { MissingMember } from '../components/MissingMember';
import { useMember } from '../viewmodels/useMember';

export function MemberDetailScreen({ navigation, route }: ScreenProps<'MemberDetail'>): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const { userId } = route.params;
  const { launcher } = useDevice();
  const feedState = useFeedState();
  const member = useMember(userId);
  const call = useAction(() => launcher.openUrl(`tel:${member?.phone}`));
  if (!member) {
    return <MissingMember />;
  }
  return (
    <DetailContainer
      title={member.name || t('unnamed')}
      subtitle={t(`roles.${member.role}`)}
      loadState={feedState}
      headerActions={
        <>
          {member.phone && <HeaderButton icon="phone" label={t('call')} onPress={call.run} />}
          {!member.removedAt && (
            <HeaderButton
              icon="edit-2"
              label={t('common:edit')}
              onPress={() => navigation.navigate('EditMember', { userId })}
            />
          )}
        </>
      }
    >
      {call.errorMessage && <Notice tone="danger" icon="alert-circle" text={call.errorMessage} />}
      {member.removedAt && (
        <Notice
          tone="neutral"
          icon="user-x"
          text={t(member.removalReason === 'left' ? 'leftNotice' : 'removedNotice')}
        />
      )}
      <MemberProfileCard member={member} />
      <Slot name="memberSections" userId={userId} />
      <MemberActionRows member={member} />
    </DetailContainer>
  );
}
