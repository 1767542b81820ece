import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../../../shared/components/BrandMark';
import { Gradient } from '../../../shared/components/Gradient';
import { Icon } from '../../../shared/components/Icon';
import { ThemedText } from '../../../shared/components/ThemedText';
import { Touchable } from '../../../shared/components/Touchable';
import { LANGUAGE_NAMES } from '../../../shared/i18n/languages';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { colors, radius, spacing } from '../../../shared/theme';
import { useIsKeyboardVisible } from '../../../shared/utils/useIsKeyboardVisible';
import { LanguageDialog } from './LanguageDialog';

/** How far the sign-in card covers the header. */
export const CARD_OVERLAP = 36;

/** The brand is hidden while the keyboard is open, so that the card fits on a small phone. */
export function SignInHeader(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const languageName = LANGUAGE_NAMES[useLanguage().language];
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <Gradient name="signIn" />
      <Touchable
        aria-label={`${t('language')}: ${languageName}`}
        onPress={() => setIsDialogOpen(true)}
        style={styles.language}
      >
        <Icon name="globe" size={18} color={colors.onDark} />
        <ThemedText variant="label" color={colors.onDark}>
          {languageName}
        </ThemedText>
      </Touchable>
      {!isKeyboardVisible && (
        <View style={styles.brand}>
          <BrandMark />
          <ThemedText variant="figure" color={colors.onDark} style={styles.name}>
            {t('common:appName')}
          </ThemedText>
          <ThemedText color={colors.onDark} align="center">
            {t('common:tagline')}
          </ThemedText>
        </View>
      )}
      {isDialogOpen && <LanguageDialog onClose={() => setIsDialogOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: CARD_OVERLAP + spacing.md,
    borderBottomLeftRadius: radius.signIn,
    borderBottomRightRadius: radius.signIn,
    overflow: 'hidden',
  },
  language: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.onDarkBorder,
    backgroundColor: colors.onDarkFill,
  },
  brand: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  name: { marginTop: spacing.md },
});
