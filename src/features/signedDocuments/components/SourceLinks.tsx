import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../shared/components/Pill';
import { RowGroup } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { useRecord } from '../../../shared/sync/useRecords';
import { spacing } from '../../../shared/theme';
import type { SignedDocument } from '../../signatures';
import { WebDocumentLink } from '../../webDocuments';

type Source = SignedDocument['copy']['sources'][number];

function SourceLink({ source }: { source: Source }): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const current = useRecord('webDocument', source.id);
  return (
    <>
      <WebDocumentLink documentId={source.id} storedTitle={source.title} />
      {current && (current.contentVersion ?? current.version) > source.version && (
        <View style={styles.change}>
          <Pill isStrip tone="warning" icon="alert-triangle" label={t('sourceChanged')} />
        </View>
      )}
    </>
  );
}

/** The web documents that were copied, and whether each has changed since. */
export function SourceLinks({
  sources,
  onRefresh,
}: {
  sources: Source[];
  onRefresh?(): void;
}): ReactNode {
  const { t } = useTranslation('signedDocuments');
  if (sources.length === 0 && !onRefresh) {
    return null;
  }
  return (
    <Section
      title={t('sources')}
      action={onRefresh && { label: t('refreshCopy'), icon: 'refresh-cw', onPress: onRefresh }}
    >
      {sources.length > 0 && (
        <RowGroup>
          {sources.map(source => (
            <SourceLink key={source.id} source={source} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  change: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
