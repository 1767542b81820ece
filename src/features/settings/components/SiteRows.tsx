import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../shared/components/Avatar';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row, RowGroup } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { Slot } from '../../../shared/feature/Slot';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useOwnMember } from '../../../shared/sync/useRecords';
import { joinDetails } from '../../../shared/utils/text';

/** The settings that need a current site. */
export function SiteRows(): ReactNode {
  const { t } = useTranslation(['settings', 'members']);
  const navigation = useStackNavigation();
  const { siteName, role } = useSite();
  const name = useOwnMember()?.name ?? '';
  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar name={name} />}
          title={t('profile')}
          subtitle={joinDetails(name, t(`members:roles.${role}`))}
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>
      <Section title={siteName}>
        <RowGroup>
          <Slot name="settingsRows" />
          <Row
            leading={<IconBadge icon="map-pin" />}
            title={t('sites.title')}
            subtitle={t('sites.summary')}
            onPress={() => navigation.navigate('Sites')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
