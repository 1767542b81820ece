import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../../shared/components/IconBadge';
import { ThemedText } from '../../../shared/components/ThemedText';
import { spacing } from '../../../shared/theme';
import { getMachineLabel } from '../services/labels';
import type { Machine } from '../services/machine';
import { STATUS_STYLES, StatusPill, type MachineCardStatus } from './StatusPill';

interface Props {
  machine: Machine;
  status: MachineCardStatus;
  details: string;
}

/** The top of a list card. The pill shares only the title's line, so `regNo` keeps its width. */
export function MachineSummary({ machine, status, details }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <IconBadge icon="truck" tone={STATUS_STYLES[status].tone} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <ThemedText variant="rowTitle" style={styles.title}>
            {getMachineLabel(machine)}
          </ThemedText>
          <StatusPill status={status} />
        </View>
        <ThemedText variant="secondary">{machine.regNo}</ThemedText>
        <ThemedText variant="secondary">{details}</ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
