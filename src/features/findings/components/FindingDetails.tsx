import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { DetailItem } from '../../../shared/components/DetailItem';
import { IconBadge } from '../../../shared/components/IconBadge';
import { LocationLine } from '../../../shared/components/LocationLine';
import { RefusalNotice } from '../../../shared/components/RefusalNotice';
import { RowContent } from '../../../shared/components/Row';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatDateTime } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { PhotoStrip } from '../../files';
import type { FindingItem } from '../services/findingItems';

export function FindingDetails({ finding }: { finding: FindingItem }): ReactNode {
  const { t } = useTranslation('findings');
  const today = useToday();
  const refusalCode = finding.queuedWrite?.refusalCode;
  return (
    <>
      {refusalCode && <RefusalNotice code={refusalCode} />}
      <Card>
        <ThemedText variant="header">{finding.hazard}</ThemedText>
        <LocationLine location={finding.location} />
        <PhotoStrip isLarge fileIds={finding.photoIds} />
        <DetailItem
          label={t('recorded')}
          value={joinDetails(formatDateTime(finding.createdAt, today), finding.authorName)}
        />
        {finding.measure ? <DetailItem label={t('measure')} value={finding.measure} /> : null}
      </Card>
      {finding.resolvedAt && (
        <Card stripTone="success">
          <RowContent
            title={t('statuses.resolved')}
            subtitle={joinDetails(formatDateTime(finding.resolvedAt, today), finding.resolverName)}
            leading={<IconBadge icon="check" tone="success" />}
          />
          {finding.resolution ? (
            <DetailItem label={t('resolution')} value={finding.resolution} />
          ) : null}
          <PhotoStrip isLarge fileIds={finding.afterPhotoIds} />
        </Card>
      )}
    </>
  );
}
