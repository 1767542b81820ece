import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { DateButton } from '../../../shared/components/DateButton';
import { Section } from '../../../shared/components/Section';
import { StateMessage } from '../../../shared/components/StateMessage';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatChosenDate } from '../../../shared/utils/siteTime';
import { DraftCard } from '../components/DraftCard';
import { InspectionCard } from '../components/InspectionCard';
import { useMachineryViewModel } from '../viewmodels/useMachineryViewModel';

export function MachineryScreen({ navigation }: ScreenProps<'Machinery'>): ReactNode {
  const { t } = useTranslation(['machinery', 'common']);
  const { date, today, selectDate, loadState, rows, earlierFailures, previousMachines } =
    useMachineryViewModel();
  const isToday = date === today;
  const hasRows = rows.length > 0;

  const mainButton = isToday ? (
    <Button
      label={t('addMachine')}
      icon="plus"
      onPress={() => navigation.navigate('MachineForm')}
    />
  ) : (
    <Button label={t('backToToday')} variant="secondary" onPress={() => selectDate(today)} />
  );
  const previousMachinesButton = previousMachines && (
    <Button
      label={previousMachines.label}
      icon="repeat"
      variant="link"
      size="compact"
      onPress={previousMachines.addMachines}
    />
  );
  const earlierFailuresSection = earlierFailures.length > 0 && (
    <>
      <Section title={t('earlierFailures')}>
        {earlierFailures.map(failure => (
          <InspectionCard key={failure.id} inspection={failure} listDate={date} />
        ))}
      </Section>
      {hasRows && <Section title={t('common:today')} />}
    </>
  );

  return (
    <ListContainer
      title={t('title')}
      subtitle={formatChosenDate(date, today)}
      headerActions={<DateButton date={date} maximumDate={today} onChange={selectDate} />}
      loadState={loadState}
      items={rows}
      getKey={row => row.id}
      renderItem={row =>
        'startDate' in row ? (
          <DraftCard draft={row} today={today} />
        ) : (
          <InspectionCard inspection={row} listDate={date} />
        )
      }
      listHeader={earlierFailuresSection}
      listFooter={hasRows && previousMachinesButton}
      emptyState={
        <StateMessage
          icon="truck"
          title={t('emptyTitle')}
          message={t(isToday ? 'emptyToday' : 'emptyEarlier')}
        >
          {mainButton}
          {previousMachinesButton}
        </StateMessage>
      }
      footer={hasRows && mainButton}
    />
  );
}
