import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { HeaderButton } from '../../../shared/components/HeaderButton';
import { Notice } from '../../../shared/components/Notice';
import { Slot } from '../../../shared/feature/Slot';
import { getDisplayName } from '../../../shared/i18n/displayName';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useFeedState } from '../../../shared/sync/useRecords';
import { MemberActionRows } from '../components/MemberActionRows';
import { MemberProfileCard } from '../components/MemberProfileCard';
import { MissingMember } from '../components/MissingMember';
import { useMember } from '../viewmodels/useMember';

export function MemberDetailScreen({ navigation, route }: ScreenProps<'MemberDetail'>): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const { userId } = route.params;
  const feedState = useFeedState();
  const member = useMember(userId);
  if (!member) {
    return <MissingMember />;
  }
  return (
    <DetailContainer
      title={getDisplayName(member.name)}
      subtitle={t(`roles.${member.role}`)}
      loadState={feedState}
      headerActions={
        !member.removedAt && (
          <HeaderButton
            icon="edit-2"
            label={t('common:edit')}
            onPress={() => navigation.navigate('EditMember', { userId })}
          />
        )
      }
    >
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
