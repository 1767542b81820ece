import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { HeaderButton } from '../../../shared/components/HeaderButton';
import { IconBadge } from '../../../shared/components/IconBadge';
import { RowContent } from '../../../shared/components/Row';
import { ThemedText } from '../../../shared/components/ThemedText';
import { CodeField } from '../../../shared/forms/CodeField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAccount } from '../../../shared/session/SessionContext';
import { spacing } from '../../../shared/theme';
import { formatPhone } from '../../../shared/utils/text';
import { INVITE_CODE_LENGTH } from '../services/inviteCodes';
import { useJoinSiteViewModel } from '../viewmodels/useJoinSiteViewModel';

export function JoinSiteScreen({ navigation }: ScreenProps<'JoinSite'>): ReactNode {
  const { t } = useTranslation('invites');
  const { user, memberships } = useAccount();
  const { form, codeError, requestError, changeCode } = useJoinSiteViewModel();
  return (
    <FormContainer
      title={t('join.title')}
      subtitle={formatPhone(user.phone)}
      headerActions={
        memberships.length === 0 && (
          <HeaderButton
            icon="settings"
            label={t('join.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        )
      }
      form={{ ...form, errorMessage: requestError }}
      footer={
        <Button
          label={t('join.submit')}
          icon="log-in"
          onPress={form.submitForm}
          isBusy={form.isSubmitting}
        />
      }
    >
      <Card style={styles.codeCard}>
        <ThemedText variant="title" role="heading">
          {t('join.heading')}
        </ThemedText>
        <CodeField
          label={t('join.code')}
          characterCount={INVITE_CODE_LENGTH}
          // Both open a Latin keyboard on a phone whose keyboard is set to Hangul or Pinyin.
          keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
          autoCapitalize="characters"
          autoComplete="off"
          returnKeyType="go"
          autoFocus
          value={form.values.code}
          error={codeError}
          onChangeText={changeCode}
          onSubmitEditing={() => form.submitForm()}
        />
      </Card>
      <Card>
        <RowContent
          leading={<IconBadge icon="help-circle" />}
          title={t('join.helpTitle')}
          subtitle={t('join.helpMessage')}
        />
      </Card>
    </FormContainer>
  );
}

const styles = StyleSheet.create({
  codeCard: { gap: spacing.lg, paddingVertical: spacing.xxl },
});
