import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../shared/components/BrandMark';
import { Gradient } from '../shared/components/Gradient';
import { ThemedText } from '../shared/components/ThemedText';
import { colors, spacing } from '../shared/theme';

export function SplashScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <Gradient name="signIn" />
      <BrandMark size={112} />
      <ThemedText variant="figure" color={colors.onDark}>
        {t('appName')}
      </ThemedText>
      <ThemedText color={colors.onDark}>{t('tagline')}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
