import { useForm, type Form } from '../../../shared/forms/useForm';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useToday } from '../../../shared/sync/useServerTime';
import {
  getPresetRange,
  validateRange,
  type DateRange,
  type RangePreset,
} from '../services/dateRanges';
import { createExport, type ExportOptions } from '../services/exportRequests';

interface ExportValues extends Pick<ExportOptions, 'format' | 'includesHealthNotes'> {
  /** A preset stays relative, so that a draft's "Today" is still today when it is restored. */
  period: RangePreset | DateRange;
}

interface ExportFormViewModel {
  form: Form<ExportValues>;
  range: DateRange;
  updateRange(changes: Partial<DateRange>): void;
}

export function useExportFormViewModel(): ExportFormViewModel {
  const navigation = useStackNavigation();
  const services = useUserServices();
  const { siteId } = useSite();
  const today = useToday();

  function getRange({ period }: ExportValues): DateRange {
    return typeof period === 'string' ? getPresetRange(period, today) : period;
  }

  const form = useForm<ExportValues>({
    draftName: 'export',
    initialValues: { period: 'today', format: 'pdf', includesHealthNotes: false },
    validateValues: values => validateRange(getRange(values), today),
    async onSubmit(values) {
      await createExport(services, { ...values, ...getRange(values), siteId });
      navigation.goBack();
    },
  });
  const range = getRange(form.values);
  return {
    form,
    range,
    updateRange: changes => form.updateValues({ period: { ...range, ...changes } }),
  };
}
