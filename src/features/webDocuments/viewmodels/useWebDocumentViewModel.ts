import { useState } from 'react';
import type { Schemas } from '../../../shared/api/types';
import { useSite } from '../../../shared/session/SessionContext';
import { useRecords } from '../../../shared/sync/useRecords';
import { isHighRisk, sortDocuments } from '../services/documents';
import { useWebDocument, type WebDocumentState } from './useWebDocument';

type RowFilter = 'all' | 'high';

export interface WebDocumentViewModel extends WebDocumentState {
  riskRows: Schemas['RiskRow'][];
  highRowCount: number;
  rowFilter: RowFilter;
  setRowFilter(rowFilter: RowFilter): void;
  linkedDocumentIds: string[];
  /** Only an administrator has actions, and only on a risk assessment. */
  hasActions: boolean;
}

export function useWebDocumentViewModel(documentId: string): WebDocumentViewModel {
  const { role } = useSite();
  const state = useWebDocument(documentId);
  const [rowFilter, setRowFilter] = useState<RowFilter>('all');
  const allRows = state.document?.riskRows ?? [];
  const highRows = allRows.filter(isHighRisk);
  const assessmentIds = sortDocuments(
    useRecords('webDocument').filter(document => document.linkedWorkPlanId === documentId),
  ).map(document => document.id);
  const planId = state.document?.linkedWorkPlanId;

  return {
    ...state,
    riskRows: rowFilter === 'high' && highRows.length > 0 ? highRows : allRows,
    highRowCount: highRows.length,
    rowFilter,
    setRowFilter,
    linkedDocumentIds: planId ? [planId] : assessmentIds,
    hasActions: role === 'admin' && state.document?.kind === 'riskAssessment',
  };
}
