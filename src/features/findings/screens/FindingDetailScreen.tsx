import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { MissingRecordScreen } from '../../../shared/components/containers/MissingRecordScreen';
import { DeleteDialog } from '../../../shared/components/DeleteDialog';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { FindingDetails } from '../components/FindingDetails';
import { StatusPill } from '../components/StatusPill';
import { useFindingDetailViewModel } from '../viewmodels/useFindingDetailViewModel';

export function FindingDetailScreen({
  navigation,
  route,
}: ScreenProps<'FindingDetail'>): ReactNode {
  const { t } = useTranslation(['findings', 'common']);
  const { findingId } = route.params;
  const { finding, ...model } = useFindingDetailViewModel(findingId);
  if (!finding) {
    return (
      <MissingRecordScreen
        headerTitle={t('finding')}
        icon="slash"
        title={t('goneTitle')}
        message={t('goneMessage')}
      />
    );
  }

  return (
    <>
      <DetailContainer
        title={t('finding')}
        headerActions={<StatusPill status={finding.status} />}
        loadState={model.loadState}
        hasSyncBanner={!finding.queuedWrite?.refusalCode}
        footer={
          model.canResolve && (
            <Button
              label={t('resolve')}
              icon="check"
              onPress={() => navigation.navigate('FindingResolution', { findingId })}
            />
          )
        }
      >
        <FindingDetails finding={finding} />
        {model.canDelete && (
          <Button
            label={t('common:delete')}
            icon="trash-2"
            variant="dangerLink"
            onPress={() => model.setIsDeleting(true)}
          />
        )}
      </DetailContainer>
      {model.isDeleting && (
        <DeleteDialog
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          onConfirm={model.deleteFinding}
          onClose={() => model.setIsDeleting(false)}
        />
      )}
    </>
  );
}
