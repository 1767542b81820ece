import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { IconBadge } from '../../../shared/components/IconBadge';
import { ThemedText } from '../../../shared/components/ThemedText';
import { colors, radius, spacing } from '../../../shared/theme';
import type { StopWorkRequest } from '../services/requests';
import { buildTimeline, type TimelineStep } from '../services/timeline';

const MARKER_SIZE = 26;

function StepMarker({ state }: Pick<TimelineStep, 'state'>): ReactNode {
  if (state === 'future') {
    return <View style={styles.futureMarker} />;
  }
  return state === 'complete' ? (
    <IconBadge icon="check" tone="success" shape="disc" size={MARKER_SIZE} />
  ) : (
    <IconBadge icon="clock" tone="warning" shape="disc" size={MARKER_SIZE} />
  );
}

export function Timeline({ request }: { request: StopWorkRequest }): ReactNode {
  const steps = buildTimeline(request);
  return (
    <Card style={styles.card}>
      {steps.map(({ title, detail, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={title} style={styles.step}>
            <View style={styles.track}>
              <StepMarker state={state} />
              {!isLast && <View style={styles.connector} />}
            </View>
            <View style={[styles.text, !isLast && styles.spaced]}>
              <ThemedText
                variant="rowTitle"
                color={state === 'complete' ? colors.text : colors.textSecondary}
              >
                {title}
              </ThemedText>
              <ThemedText variant="secondary">{detail}</ThemedText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  futureMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  text: { flex: 1, paddingTop: 2 },
  spaced: { paddingBottom: spacing.lg },
});
