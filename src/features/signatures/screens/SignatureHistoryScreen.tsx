import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { HeaderButton } from '../../../shared/components/HeaderButton';
import { Notice } from '../../../shared/components/Notice';
import { RowGroup } from '../../../shared/components/Row';
import { StateMessage } from '../../../shared/components/StateMessage';
import { getDateLocale } from '../../../shared/i18n/languages';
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
      headerActions={
        <>
          <HeaderButton icon="arrow-left" label={t('previousMonth')} onPress={showPreviousMonth} />
          {showNextMonth && (
            <HeaderButton icon="arrow-right" label={t('nextMonth')} onPress={showNextMonth} />
          )}
        </>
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
