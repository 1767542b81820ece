import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { Notice } from '../../../shared/components/Notice';
import { RowGroup } from '../../../shared/components/Row';
import { StateMessage } from '../../../shared/components/StateMessage';
import { getDateLocale } from '../../../shared/i18n/languages';
import { spacing } from '../../../shared/theme';
import { OwnRequestRow } from '../components/OwnRequestRow';
import { useSignatureHistoryViewModel } from '../viewmodels/useSignatureHistoryViewModel';

export function SignatureHistoryScreen(): ReactNode {
  const { t } = useTranslation('signatures');
  const { month, requests, loadState, showPreviousMonth, showNextMonth } =
    useSignatureHistoryViewModel();
  const isIncomplete = loadState.errorCode !== undefined && requests.length > 0;
  return (
    <ListContainer
      title={t('historyTitle')}
      subtitle={format(parseISO(month), t('monthPattern'), { locale: getDateLocale() })}
      footer={
        <View style={styles.months}>
          <Button
            label={t('previousMonth')}
            variant="secondary"
            onPress={showPreviousMonth}
            style={styles.month}
          />
          {showNextMonth && (
            <Button
              label={t('nextMonth')}
              variant="secondary"
              onPress={showNextMonth}
              style={styles.month}
            />
          )}
        </View>
      }
      items={requests}
      getKey={request => request.id}
      renderItem={request => (
        <RowGroup>
          <OwnRequestRow request={request} />
        </RowGroup>
      )}
      loadState={loadState}
      listFooter={
        isIncomplete && <Notice tone="neutral" icon="wifi-off" text={t('historyIncomplete')} />
      }
      emptyState={
        <StateMessage
          icon="edit-3"
          title={t('historyEmptyTitle')}
          message={t('historyEmptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', gap: spacing.sm },
  month: { flex: 1 },
});
