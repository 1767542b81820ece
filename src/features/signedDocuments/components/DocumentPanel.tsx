import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SummaryPanel } from '../../../shared/components/SummaryPanel';
import { ThemedText } from '../../../shared/components/ThemedText';
import { colors } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import { useDocumentTitle, type SignedDocument } from '../../signatures';

/** Above this scale the panel is shortened, because the header does not scroll. */
const MAX_FULL_PANEL_FONT_SCALE = 1.3;

interface Props {
  document: SignedDocument;
  leaderName?: string;
  children?: ReactNode;
}

/** The work and the leader, in the screen's header. */
export function DocumentPanel({ document, leaderName, children }: Props): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const getTitle = useDocumentTitle();
  const isCompact = useWindowDimensions().fontScale > MAX_FULL_PANEL_FONT_SCALE;
  return (
    <SummaryPanel>
      <View>
        <ThemedText variant="rowTitle" color={colors.onDark} numberOfLines={isCompact ? 1 : 2}>
          {joinDetails(getTitle(document.kind, document.title), document.location)}
        </ThemedText>
        {leaderName && !isCompact ? (
          <ThemedText variant="secondary" color={colors.onDarkSecondary} numberOfLines={1}>
            {t('leaderLine', { name: leaderName })}
          </ThemedText>
        ) : null}
      </View>
      {children}
    </SummaryPanel>
  );
}
