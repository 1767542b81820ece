import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row, RowGroup } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { useToast } from '../../../shared/components/Toast';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { HealthConsentTerms } from '../../profile';
import {
  isCurrentWithoutPhone,
  listMemberActions,
  MEMBER_ACTIONS,
  type MemberActionName,
} from '../services/memberActions';
import type { Member } from '../services/memberFilters';

export function MemberActionRows({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('members');
  const navigation = useStackNavigation();
  const { api, cache } = useUserServices();
  const { userId } = useSite();
  const showToast = useToast();
  const [selectedName, setSelectedName] = useState<MemberActionName>();

  async function runAction(name: MemberActionName): Promise<void> {
    await cache.saveRecords('member', [
      await MEMBER_ACTIONS[name].sendRequest(api, { id: member.id }),
    ]);
    showToast(t(`actions.${name}.done`));
  }

  return (
    <Section title={t('manage')}>
      <RowGroup>
        {isCurrentWithoutPhone(member) && (
          <Row
            leading={<IconBadge icon="smartphone" tone="info" />}
            title={t('addPhone.title')}
            onPress={() => navigation.navigate('MemberPhone', { userId: member.userId })}
          />
        )}
        {listMemberActions(member, member.userId === userId).map(name => (
          <Row
            key={name}
            leading={
              <IconBadge icon={MEMBER_ACTIONS[name].icon} tone={MEMBER_ACTIONS[name].tone} />
            }
            title={t(`actions.${name}.label`)}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </RowGroup>
      {selectedName && (
        <ConfirmDialog
          icon={MEMBER_ACTIONS[selectedName].icon}
          tone={MEMBER_ACTIONS[selectedName].tone}
          title={getDisplayName(member.name)}
          message={t(`actions.${selectedName}.message`)}
          confirmLabel={t(`actions.${selectedName}.label`)}
          onConfirm={() => runAction(selectedName)}
          onClose={() => setSelectedName(undefined)}
        >
          {selectedName === 'recordConsent' && <HealthConsentTerms />}
        </ConfirmDialog>
      )}
    </Section>
  );
}
