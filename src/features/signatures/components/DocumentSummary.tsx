import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useToday } from '../../../shared/sync/useServerTime';
import { colors, spacing } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import { formatDocumentTime, type SignedDocument } from '../services/documents';
import { useDocumentTitle } from '../viewmodels/useDocumentTitle';
import { TopHazards } from './TopHazards';

/** What a signer reads above the pad. */
export function DocumentSummary({ document }: { document: SignedDocument }): ReactNode {
  const { t } = useTranslation('signatures');
  const getTitle = useDocumentTitle();
  const today = useToday();
  const { kind, title, location, attendeeCount, description, notes, copy } = document;
  const hasHazards = copy.riskRows.length > 0;
  const text = hasHazards ? notes : copy.trainingContent || description;
  return (
    <TopHazards document={document} keyRiskRowId={document.keyRiskRowId} rowCount={2}>
      <View style={styles.heading}>
        <ThemedText variant="header" role="heading">
          {getTitle(kind, title)}
        </ThemedText>
        <ThemedText variant="secondary">
          {joinDetails(location, t('attendeeCount', { attendeeCount }))}
        </ThemedText>
        {!hasHazards && (
          <ThemedText variant="secondary">{formatDocumentTime(document, today)}</ThemedText>
        )}
        {text ? (
          <ThemedText color={colors.text} numberOfLines={hasHazards ? 2 : 5} style={styles.text}>
            {text}
          </ThemedText>
        ) : null}
      </View>
    </TopHazards>
  );
}

const styles = StyleSheet.create({
  heading: { padding: spacing.lg, paddingBottom: spacing.md },
  text: { marginTop: spacing.sm },
});
