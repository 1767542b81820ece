import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '../../../shared/device/DeviceContext';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useEnqueue } from '../../../shared/sync/useQueue';
import { useAction } from '../../../shared/utils/useAction';
import { enqueueScan, isKeptByServer, OUTCOME_TIMEOUT_MS } from '../services/attendanceWrites';
import type { Declaration } from '../services/declaration';
import { isSitePayload } from '../services/siteCodes';
import type { DeclarationKind, ScanDirection } from '../services/types';
import { useDeclarationDraft, type DeclarationDraft } from './useDeclarationDraft';
import { useWriteResult, type SubmittedWrite, type WriteResult } from './useWriteResult';

export interface ScanViewModel {
  kind: DeclarationKind;
  draft: DeclarationDraft;
  /** The answer that the scan carries. Set once the declaration step is complete. */
  declared?: Declaration;
  result?: WriteResult;
  isSending: boolean;
  /** The last code in view was not one of this site's. */
  hasWrongCode: boolean;
  errorMessage?: string;
  selectAnswer(isPositive: boolean): void;
  submitDeclaration(): void;
  closeScanner(): void;
  handleScan(payload: string): void;
  scanAgain(): void;
  finishScan(): void;
}

export function useScanViewModel(direction: ScanDirection, refusedWriteId?: string): ScanViewModel {
  const navigation = useStackNavigation();
  const { clock } = useDevice();
  const { siteId } = useSite();
  const { queue } = useUserServices();
  const enqueue = useEnqueue();
  const kind = direction === 'checkIn' ? 'abnormalHealth' : 'injury';
  const draft = useDeclarationDraft(direction, kind);
  const [declared, setDeclared] = useState<Declaration>();
  const [submitted, setSubmitted] = useState<SubmittedWrite>();
  const [hasWrongCode, setHasWrongCode] = useState(false);
  // The camera reports every frame, also those that arrive before the next render.
  const enqueuedIdRef = useRef<string>(undefined);
  const replacesIdRef = useRef(refusedWriteId);
  const result = useWriteResult(submitted);

  const submission = useAction(async (qrPayload: string, declaration: Declaration) => {
    const occurredAt = clock.now().toISOString();
    const scan = { siteId, occurredAt, qrPayload, declaration, replacesId: replacesIdRef.current };
    const write = await enqueueScan(enqueue, direction, scan);
    enqueuedIdRef.current = write.id;
    draft.discardDraft();
    await write.waitForOutcome(OUTCOME_TIMEOUT_MS);
    setSubmitted({ writeId: write.id, occurredAt });
  });

  function closeScanner(): void {
    if (!submission.isRunning) {
      setDeclared(undefined);
      setHasWrongCode(false);
    }
  }
  usePreventRemove(!!declared && !submitted, closeScanner);

  function openScanner(declaration: Declaration): void {
    Keyboard.dismiss();
    setDeclared(declaration);
  }

  return {
    kind,
    draft,
    declared,
    result,
    isSending: submission.isRunning,
    hasWrongCode,
    errorMessage: submission.errorMessage,
    closeScanner,
    selectAnswer(isPositive) {
      // A normal answer is not saved, so that it is never preselected later.
      draft.saveDeclaration({ ...draft.declaration, isPositive: isPositive || null });
      if (!isPositive) {
        openScanner({ ...draft.declaration, isPositive });
      }
    },
    submitDeclaration() {
      if (draft.validateDraft()) {
        openScanner(draft.declaration);
      }
    },
    handleScan(payload) {
      const isValid = isSitePayload(payload, siteId);
      setHasWrongCode(!isValid);
      if (isValid && declared && !enqueuedIdRef.current) {
        void submission.run(payload, declared);
      }
    },
    scanAgain() {
      replacesIdRef.current = enqueuedIdRef.current;
      enqueuedIdRef.current = undefined;
      setSubmitted(undefined);
      if (declared?.isPositive) {
        draft.saveDeclaration(declared);
      }
    },
    finishScan() {
      navigation.popToTop();
      if (submitted && isKeptByServer(result?.refusalCode)) {
        void queue.dismissWrite(submitted.writeId);
      }
    },
  };
}
