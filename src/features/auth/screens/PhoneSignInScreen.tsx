import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PageFrame } from '../../../shared/components/containers/ScreenFrame';
import { ThemedText } from '../../../shared/components/ThemedText';
import { colors, radius, spacing } from '../../../shared/theme';
import { useAnnouncement } from '../../../shared/utils/useAnnouncement';
import { CodeStep } from '../components/CodeStep';
import { PhoneStep } from '../components/PhoneStep';
import { CARD_OVERLAP, SignInHeader } from '../components/SignInHeader';
import { useSignInViewModel } from '../viewmodels/useSignInViewModel';

export function PhoneSignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const model = useSignInViewModel();
  useAnnouncement(model.fieldError ?? model.requestError);

  return (
    <PageFrame>
      <ScrollView keyboardShouldPersistTaps="handled">
        <SignInHeader />
        <View style={styles.card}>
          {model.sentCode ? (
            <CodeStep model={model} sentCode={model.sentCode} />
          ) : (
            <PhoneStep model={model} />
          )}
        </View>
        <ThemedText variant="secondary" align="center" style={styles.help}>
          {t(model.sentCode ? 'codeHelp' : 'phoneHelp')}
        </ThemedText>
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    marginTop: -CARD_OVERLAP,
    marginHorizontal: spacing.lg,
    padding: spacing.xxl,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  help: { margin: spacing.xxl },
});
