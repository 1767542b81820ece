import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import type { IconName } from '../../../shared/components/Icon';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Notice } from '../../../shared/components/Notice';
import { Row, RowGroup } from '../../../shared/components/Row';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useFeedState, useRecords } from '../../../shared/sync/useRecords';
import type { ListKind } from '../services/listLabels';

const KINDS: { kind: ListKind; icon: IconName }[] = [
  { kind: 'crews', icon: 'users' },
  { kind: 'workTypes', icon: 'layers' },
  { kind: 'jobs', icon: 'tool' },
  { kind: 'machineTypes', icon: 'truck' },
];

export function SiteListsScreen({ navigation }: ScreenProps<'SiteLists'>): ReactNode {
  const { t } = useTranslation('lists');
  const lists = useRecords('siteList');
  const loadState = useFeedState();
  return (
    <DetailContainer title={t('title')} subtitle={useSite().siteName} loadState={loadState}>
      {loadState.isLoaded && (
        <>
          <RowGroup>
            {KINDS.map(({ kind, icon }) => (
              <Row
                key={kind}
                title={t(`kinds.${kind}.title`)}
                subtitle={t('entryCount', {
                  total: lists.find(list => list.kind === kind)?.entries.length ?? 0,
                })}
                leading={<IconBadge icon={icon} />}
                onPress={() => navigation.navigate('SiteList', { kind })}
              />
            ))}
          </RowGroup>
          <Notice tone="info" icon="info" text={t('recordsUnchanged')} />
        </>
      )}
    </DetailContainer>
  );
}
