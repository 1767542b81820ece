import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../../shared/api/inputLimits.generated';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { validateChoice, validateText } from '../../../shared/forms/validation';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSiteList } from '../../lists';
import type { InspectionDraft } from '../services/drafts';
import type { Inspection } from '../services/inspections';
import { findByMachine, getMachineKey, type Machine } from '../services/machine';
import { useInspectionDraft, useInspectionDrafts } from './useInspectionDrafts';
import { useMachineStatus } from './useInspections';

export type MachineValues = Omit<Machine, 'machineTypeTranslations'>;

interface MachineFormViewModel {
  form: Form<MachineValues>;
  /** The draft whose machine is edited; undefined for a new machine. */
  draft?: InspectionDraft;
  /** The open failure and today's inspection of the machine that is typed. */
  failure?: Inspection;
  todayInspection?: Inspection;
  openOperatorPicker(): void;
}

export function useMachineFormViewModel(draftId?: string): MachineFormViewModel {
  const { t } = useTranslation('machinery');
  const navigation = useStackNavigation();
  const machineTypes = useSiteList('machineTypes');
  const { openFailures, todayInspections } = useMachineStatus();
  const { drafts, addDraft, updateDraft } = useInspectionDrafts();
  const draft = useInspectionDraft(draftId);
  const otherDrafts = drafts.filter(({ id }) => id !== draftId);
  const draftName = `machine_${draftId ?? 'new'}`;

  function findType(name: string): (typeof machineTypes)[number] | undefined {
    return machineTypes.find(type => type.name === name);
  }

  async function saveMachine(values: MachineValues): Promise<void> {
    const machine = { ...values, regNo: values.regNo.trim() };
    if (draft) {
      const isSameMachine = getMachineKey(draft) === getMachineKey(machine);
      const reinspectionOfId = isSameMachine
        ? draft.reinspectionOfId
        : findByMachine(openFailures, machine)?.id;
      updateDraft(draft, () => ({ ...machine, reinspectionOfId }));
      navigation.goBack();
    } else {
      const machineTypeTranslations = findType(machine.machineType)?.translations ?? {};
      const { id } = addDraft({ ...machine, machineTypeTranslations });
      navigation.replace('MachineChecklist', { draftId: id });
    }
  }

  const form = useForm<MachineValues>({
    draftName,
    initialValues: {
      machineType: draft?.machineType ?? '',
      regNo: draft?.regNo ?? '',
      operatorUserId: draft?.operatorUserId ?? '',
    },
    validateValues: values => ({
      machineType: validateChoice(draft ?? findType(values.machineType)),
      regNo: findByMachine(otherDrafts, values)
        ? t('validation.duplicateDraft')
        : validateText(values.regNo, inputLimits.MachineInspectionInput.regNo),
      operatorUserId: validateChoice(values.operatorUserId),
    }),
    onSubmit: saveMachine,
  });

  return {
    form,
    draft,
    failure: draft ? undefined : findByMachine(openFailures, form.values),
    todayInspection: draft ? undefined : findByMachine(todayInspections, form.values),
    openOperatorPicker: () => navigation.navigate('OperatorPicker', { draftName }),
  };
}
