import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { LocationLine } from '../../../shared/components/LocationLine';
import { ThemedText } from '../../../shared/components/ThemedText';
import { spacing } from '../../../shared/theme';
import { PhotoStrip } from '../../files';
import { translateDescription } from '../services/phrases';
import type { StopWorkRequest } from '../services/requests';
import { StatusPill } from './RequestCard';

interface Props {
  request: StopWorkRequest;
  hasStatus?: boolean;
  children?: ReactNode;
}

/** What the worker reported. */
export function ReportCard({ request, hasStatus, children }: Props): ReactNode {
  return (
    <Card>
      {hasStatus && (
        <View style={styles.status}>
          <StatusPill status={request.status} />
        </View>
      )}
      <View style={styles.text}>
        <ThemedText variant="rowTitle">{translateDescription(request.description)}</ThemedText>
        <LocationLine location={request.location} />
      </View>
      <PhotoStrip fileIds={request.photoIds} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-start' },
  text: { gap: spacing.xs },
});
