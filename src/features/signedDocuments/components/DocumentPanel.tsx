import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SummaryPanel } from '../../../shared/components/SummaryPanel';
import { ThemedText } from '../../../shared/components/ThemedText';
import { colors } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import { useDocumentTitle, type SignedDocument } from '../../signatures';

interface Props {
  document: SignedDocument;
  leaderName?: string;
  children?: ReactNode;
}

/** The work and the leader, in the screen's header. */
export function DocumentPanel({ document, leaderName, children }: Props): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const getTitle = useDocumentTitle();
  return (
    <SummaryPanel>
      <View>
        <ThemedText variant="rowTitle" color={colors.onDark} numberOfLines={2}>
          {joinDetails(getTitle(document.kind, document.title), document.location)}
        </ThemedText>
        {leaderName ? (
          <ThemedText variant="secondary" color={colors.onDarkSecondary} numberOfLines={1}>
            {t('leaderLine', { name: leaderName })}
          </ThemedText>
        ) : null}
      </View>
      {children}
    </SummaryPanel>
  );
}
