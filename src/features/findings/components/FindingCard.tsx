import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { LocationLine } from '../../../shared/components/LocationLine';
import { SyncStatusStrip } from '../../../shared/components/SyncStatusStrip';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme';
import { formatDateTime } from '../../../shared/utils/siteTime';
import { FileImage } from '../../files';
import type { FindingItem } from '../services/findingItems';
import { STATUS_APPEARANCE, StatusPill } from './StatusPill';

export const FindingCard = memo(function FindingCard({
  finding,
  today,
}: {
  finding: FindingItem;
  today: string;
}): ReactNode {
  const navigation = useStackNavigation();
  const { id, hazard, location, status, createdAt, queuedWrite, photoIds } = finding;
  return (
    <Card
      stripTone={STATUS_APPEARANCE[status].tone}
      onPress={() => navigation.navigate('FindingDetail', { findingId: id })}
    >
      <View style={styles.row}>
        {photoIds[0] && <FileImage fileId={photoIds[0]} />}
        <View style={styles.text}>
          <ThemedText variant="rowTitle" numberOfLines={2}>
            {hazard}
          </ThemedText>
          <LocationLine location={location} numberOfLines={1} />
          <View style={styles.footer}>
            <StatusPill status={status} />
            <ThemedText variant="secondary">{formatDateTime(createdAt, today)}</ThemedText>
          </View>
        </View>
      </View>
      {queuedWrite && <SyncStatusStrip isRefused={!!queuedWrite.refusalCode} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: 'auto',
  },
});
