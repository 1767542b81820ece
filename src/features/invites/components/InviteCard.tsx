import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { Pill } from '../../../shared/components/Pill';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useToday } from '../../../shared/sync/useServerTime';
import { colors, radius, spacing } from '../../../shared/theme';
import { formatDateTime } from '../../../shared/utils/siteTime';
import { useAction } from '../../../shared/utils/useAction';
import type { Invite } from '../services/inviteCodes';

interface Props {
  invite: Invite;
  onShare(): Promise<void>;
  onRevoke(): void;
}

export function InviteCard({ invite, onShare, onRevoke }: Props): ReactNode {
  const { t } = useTranslation('invites');
  const today = useToday();
  const sharing = useAction(onShare);
  const isForAdministrator = invite.role === 'admin';
  return (
    <Card>
      <View style={styles.header}>
        <Pill
          label={t(`roles.${invite.role}`)}
          tone={isForAdministrator ? 'warning' : 'info'}
          icon={isForAdministrator ? 'shield' : 'users'}
        />
        <ThemedText variant="secondary">
          {isForAdministrator ? t('singleUse') : t('useCount', { useCount: invite.useCount })}
        </ThemedText>
      </View>
      <View style={styles.codeBox}>
        <ThemedText variant="figure" selectable maxFontSizeMultiplier={1.2} style={styles.code}>
          {invite.code}
        </ThemedText>
        <ThemedText variant="secondary" align="center">
          {t('validUntil', { time: formatDateTime(invite.expiresAt, today) })}
        </ThemedText>
      </View>
      <ErrorNotice message={sharing.errorMessage} />
      <View style={styles.actions}>
        <Button
          label={t('revoke')}
          accessibilityLabel={`${t('revoke')} ${invite.code}`}
          variant="dangerLink"
          size="compact"
          onPress={onRevoke}
        />
        <Button
          label={t('share')}
          accessibilityLabel={`${t('share')} ${invite.code}`}
          icon="share-2"
          variant="secondary"
          size="compact"
          onPress={sharing.run}
          style={styles.share}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  codeBox: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  share: { flexGrow: 1 },
  code: { letterSpacing: 6 },
});
