import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ThemedText } from '../../../shared/components/ThemedText';
import { spacing } from '../../../shared/theme';
import { PhotoStrip } from '../../files';
import { translateDescription } from '../services/phrases';
import type { StopWorkRequest } from '../services/requests';

interface Props {
  request: StopWorkRequest;
  children?: ReactNode;
}

/** What the worker reported. */
export function ReportCard({ request, children }: Props): ReactNode {
  return (
    <Card>
      <View style={styles.text}>
        <ThemedText variant="rowTitle">{translateDescription(request.description)}</ThemedText>
        <View style={styles.location}>
          <Icon name="map-pin" size={16} />
          <ThemedText variant="secondary" style={styles.locationText}>
            {request.location}
          </ThemedText>
        </View>
      </View>
      <PhotoStrip fileIds={request.photoIds} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  locationText: { flex: 1 },
});
