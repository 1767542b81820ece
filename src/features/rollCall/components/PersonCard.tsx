import i18next from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Icon } from '../../../shared/components/Icon';
import { Pill } from '../../../shared/components/Pill';
import { ThemedText } from '../../../shared/components/ThemedText';
import { getDisplayName } from '../../../shared/i18n/displayName';
import {
  estimateLongestWordWidth,
  spacing,
  tones,
  useTextColumnStyle,
} from '../../../shared/theme';
import { formatTime } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { CallButton } from '../../calls';
import { useListLabel, type GetListLabel } from '../../lists';
import { GROUP_STYLES, type EntryStatus, type Person } from '../services/roster';

interface Props {
  person: Person;
  /** After the end, only a request for help can still be cleared. */
  isOpen: boolean;
  onMark(person: Person, status: EntryStatus): void;
}

function describeStatus(person: Person, getCrewLabel: GetListLabel): string {
  const { group, crew, markedAt, markedById, markedByName, userId } = person;
  const t = i18next.getFixedT(null, 'rollCall');
  const time = markedAt && formatTime(markedAt);
  if (group === 'safe') {
    const source =
      markedById === userId
        ? t('board.ownAnswer')
        : markedByName && t('board.markedBy', { name: markedByName });
    return joinDetails(t('group.safe'), time, source);
  }
  return group === 'needsHelp'
    ? joinDetails(t('group.needsHelp'), time, crew && getCrewLabel(crew))
    : t(`group.${group}`);
}

export function PersonCard({ person, isOpen, onMark }: Props): ReactNode {
  const { t } = useTranslation('rollCall');
  const getCrewLabel = useListLabel('crews');
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);
  const { group, phone, helpRequestedAt } = person;
  const { tone, icon } = GROUP_STYLES[group];
  const name = getDisplayName(person.name);
  const isSafe = group === 'safe';
  const needsHelp = group === 'needsHelp';
  const columnStyle = useTextColumnStyle(Math.max(90, estimateLongestWordWidth(name, 'rowTitle')));

  return (
    <Card stripTone={tone} style={styles.card}>
      <View style={styles.line}>
        <View style={[columnStyle, styles.text]}>
          <ThemedText variant="rowTitle">{name}</ThemedText>
          <View style={styles.status}>
            <Icon name={icon} size={14} color={tones[tone].text} />
            <ThemedText variant="secondary" color={tones[tone].text} style={styles.statusText}>
              {describeStatus(person, getCrewLabel)}
            </ThemedText>
          </View>
        </View>
        <View style={styles.actions}>
          {phone && !isSafe && <CallButton name={name} phone={phone} />}
          {isSafe && isOpen && (
            <Button
              label={t('board.undo')}
              accessibilityLabel={t('board.undoMark', { name })}
              variant="link"
              size="compact"
              onPress={() => onMark(person, 'unconfirmed')}
            />
          )}
          {!isSafe && (isOpen || needsHelp) && (
            <Button
              label={t('board.mark')}
              accessibilityLabel={t('board.markSafe', { name })}
              variant="secondary"
              size="compact"
              onPress={() => (needsHelp ? setIsClearDialogOpen(true) : onMark(person, 'safe'))}
              style={styles.mark}
            />
          )}
        </View>
      </View>
      {helpRequestedAt && !needsHelp && (
        <Pill
          tone="neutral"
          icon="alert-octagon"
          isStrip
          label={t('board.askedForHelp', { time: formatTime(helpRequestedAt) })}
        />
      )}
      {isClearDialogOpen && (
        <ConfirmDialog
          icon="user-check"
          title={t('board.clearHelpTitle', { name })}
          message={t('board.clearHelpMessage')}
          confirmLabel={t('board.clearHelp')}
          onConfirm={() => onMark(person, 'safe')}
          onClose={() => setIsClearDialogOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The ratio lets the actions grow only when they have a line to themselves.
  text: { flexGrow: 1000 },
  actions: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  mark: { flexGrow: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flex: 1 },
});
