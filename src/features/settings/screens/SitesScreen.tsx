import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Notice } from '../../../shared/components/Notice';
import { Pill } from '../../../shared/components/Pill';
import { Row, RowGroup } from '../../../shared/components/Row';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAccount, useSession, useSite } from '../../../shared/session/SessionContext';
import { useAllQueuedWrites } from '../../../shared/sync/useQueue';
import { useAccountActions } from '../viewmodels/useAccountActions';

export function SitesScreen({ navigation }: ScreenProps<'Sites'>): ReactNode {
  const { t } = useTranslation(['settings', 'members']);
  const session = useSession();
  const { memberships } = useAccount();
  const currentSite = useSite();
  const { leaveSite } = useAccountActions();
  const unsentCount = useAllQueuedWrites().filter(
    write => write.siteId === currentSite.siteId,
  ).length;
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <DetailContainer
      title={t('sites.title')}
      footer={
        <Button
          label={t('sites.join')}
          icon="plus"
          onPress={() => navigation.navigate('JoinSite')}
        />
      }
    >
      <RowGroup>
        {memberships.map(({ siteId, siteName, role }) => {
          const isCurrent = siteId === currentSite.siteId;
          return (
            <Row
              key={siteId}
              leading={<IconBadge icon="map-pin" isSolid={isCurrent} />}
              title={siteName}
              subtitle={t(`members:roles.${role}`)}
              trailing={
                isCurrent ? (
                  <Pill tone="success" icon="check" label={t('sites.current')} />
                ) : undefined
              }
              onPress={isCurrent ? undefined : () => session.selectSite(siteId)}
            />
          );
        })}
      </RowGroup>
      <Button
        label={t('sites.leave', { site: currentSite.siteName })}
        variant="dangerLink"
        onPress={() => setIsLeaving(true)}
      />
      {isLeaving && (
        <ConfirmDialog
          icon="log-out"
          tone="danger"
          title={t('sites.leaveTitle')}
          message={t('sites.leaveMessage')}
          confirmLabel={t('sites.leaveConfirm')}
          onConfirm={() => leaveSite(currentSite.siteId)}
          onClose={() => setIsLeaving(false)}
        >
          {unsentCount > 0 && (
            <Notice tone="warning" icon="cloud-off" text={t('unsentLost', { unsentCount })} />
          )}
        </ConfirmDialog>
      )}
    </DetailContainer>
  );
}
