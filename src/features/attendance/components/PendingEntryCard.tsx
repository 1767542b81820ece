import type { ReactNode } from 'react';
import { Card } from '../../../shared/components/Card';
import { IconBadge } from '../../../shared/components/IconBadge';
import { RowContent } from '../../../shared/components/Row';
import { SyncStatusStrip } from '../../../shared/components/SyncStatusStrip';
import { ThemedText } from '../../../shared/components/ThemedText';
import { formatTime } from '../../../shared/utils/siteTime';
import type { PendingEntry } from '../services/pendingEntries';

export function PendingEntryCard({ entry }: { entry: PendingEntry }): ReactNode {
  return (
    <Card>
      <RowContent
        title={entry.title}
        subtitle={entry.detail}
        leading={<IconBadge icon={entry.icon} tone={entry.isFlagged ? 'danger' : 'success'} />}
        trailing={<ThemedText variant="header">{formatTime(entry.correctedAt)}</ThemedText>}
      />
      <SyncStatusStrip isRefused={false} />
    </Card>
  );
}
