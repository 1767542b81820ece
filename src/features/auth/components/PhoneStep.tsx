import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { Notice } from '../../../shared/components/Notice';
import { ThemedText } from '../../../shared/components/ThemedText';
import { TextField } from '../../../shared/forms/TextField';
import { useSession } from '../../../shared/session/SessionContext';
import { typography } from '../../../shared/theme';
import { useStoreSelector } from '../../../shared/utils/useStore';
import type { SignInViewModel } from '../viewmodels/useSignInViewModel';

export function PhoneStep({ model }: { model: SignInViewModel }): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const isExpired = useStoreSelector(
    useSession().state,
    state => state.status === 'signedOut' && state.isExpired,
  );
  return (
    <>
      <ThemedText variant="title" role="heading">
        {t('phoneTitle')}
      </ThemedText>
      {isExpired && <Notice tone="warning" icon="log-out" text={t('sessionEnded')} />}
      <TextField
        label={t('phone')}
        placeholder="010-1234-5678"
        keyboardType="phone-pad"
        autoComplete="tel"
        value={model.phoneText}
        error={model.fieldError}
        onChangeText={model.changePhoneText}
        onSubmitEditing={model.submitPhone}
        style={styles.input}
      />
      <ErrorNotice message={model.requestError} />
      <Button
        label={t(model.requestError ? 'common:retry' : 'sendCode')}
        icon={model.requestError ? 'refresh-cw' : 'message-square'}
        onPress={model.submitPhone}
        isBusy={model.isSending}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.header.fontSize },
});
