import { useState } from 'react';
import { useDevice } from '../../../shared/device/DeviceContext';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { validateChoice } from '../../../shared/forms/validation';
import { useSite } from '../../../shared/session/SessionContext';
import { useEnqueue } from '../../../shared/sync/useQueue';
import { enqueueHealthReport, OUTCOME_TIMEOUT_MS } from '../services/attendanceWrites';
import { EMPTY_DECLARATION, validateDeclaration, type Declaration } from '../services/declaration';
import type { DeclarationKind } from '../services/types';
import { useWriteResult, type SubmittedWrite, type WriteResult } from './useWriteResult';

interface ReportValues {
  kind: DeclarationKind | null;
  declaration: Declaration;
}

export function useHealthReportViewModel(): { form: Form<ReportValues>; result?: WriteResult } {
  const { clock } = useDevice();
  const { siteId } = useSite();
  const enqueue = useEnqueue();
  const [submitted, setSubmitted] = useState<SubmittedWrite>();
  const form = useForm<ReportValues>({
    draftName: 'healthReport',
    initialValues: { kind: null, declaration: { ...EMPTY_DECLARATION, isPositive: true } },
    validateValues: ({ kind, declaration }) =>
      kind ? validateDeclaration(kind, declaration) : { kind: validateChoice(kind) },
    async onSubmit({ kind, declaration }) {
      if (kind) {
        const occurredAt = clock.now().toISOString();
        const write = await enqueueHealthReport(enqueue, kind, { siteId, occurredAt, declaration });
        await write.waitForOutcome(OUTCOME_TIMEOUT_MS);
        setSubmitted({ writeId: write.id, occurredAt });
      }
    },
  });
  return { form, result: useWriteResult(submitted) };
}
