import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { ThemedText } from '../../../shared/components/ThemedText';
import { CodeField } from '../../../shared/forms/CodeField';
import { useAndroidBackButton } from '../../../shared/navigation/useAndroidBackButton';
import { colors, spacing } from '../../../shared/theme';
import { formatPhone } from '../../../shared/utils/text';
import { CODE_LENGTH } from '../services/signInInput';
import type { SentCode } from '../viewmodels/useCodeDelivery';
import type { SignInViewModel } from '../viewmodels/useSignInViewModel';
import { CodeCountdowns } from './CodeCountdowns';

export function CodeStep({
  model,
  sentCode,
}: {
  model: SignInViewModel;
  sentCode: SentCode;
}): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  useAndroidBackButton(model.editPhone);
  return (
    <>
      <View style={styles.heading}>
        <ThemedText variant="title" role="heading">
          {t('codeTitle')}
        </ThemedText>
        <View style={styles.recipient}>
          <ThemedText color={colors.textSecondary} style={styles.recipientText}>
            {t('sentTo', { phone: formatPhone(sentCode.phone) })}
          </ThemedText>
          <Button
            label={t('changePhone')}
            variant="link"
            size="compact"
            onPress={model.editPhone}
            style={styles.change}
          />
        </View>
      </View>
      <CodeField
        label={t('code')}
        characterCount={CODE_LENGTH}
        keyboardType="number-pad"
        textContentType="oneTimeCode"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        autoFocus
        value={model.code}
        error={model.fieldError}
        onChangeText={model.changeCode}
      />
      <CodeCountdowns sentCode={sentCode} isSending={model.isSending} onResend={model.resendCode} />
      <ErrorNotice message={model.requestError} />
      <Button
        label={t('common:continue')}
        icon="arrow-right"
        onPress={model.submitCode}
        isBusy={model.isVerifying}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: -spacing.sm },
  recipient: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  recipientText: { flexShrink: 1 },
  change: { paddingHorizontal: 0 },
});
