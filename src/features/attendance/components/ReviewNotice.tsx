import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRecords } from '../../../shared/sync/useRecords';

export function ReviewNotice(): ReactNode {
  const { t } = useTranslation(['attendance', 'common']);
  const navigation = useStackNavigation();
  const openScanCount = useRecords('refusedScan').filter(scan => scan.status === 'open').length;
  return (
    openScanCount > 0 && (
      <Notice
        tone="warning"
        icon="alert-triangle"
        text={t('review.count', { total: openScanCount })}
        action={{ label: t('common:view'), onPress: () => navigation.navigate('ScanReview') }}
      />
    )
  );
}
