import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useDevice } from '../../../shared/device/DeviceContext';
import type { LocalFile } from '../../../shared/device/files';
import { useAction } from '../../../shared/utils/useAction';
import {
  MAX_PHOTO_COUNT,
  pickFiles,
  type FileSource,
  type PickProblem,
} from '../services/pickFiles';

const PROBLEM_KEYS = {
  tooMany: 'photoLimit',
  tooLarge: 'errors.file_too_large',
  failed: 'pickFailed',
} as const;

export interface FilePicker {
  isOpen: boolean;
  isPicking: boolean;
  isCameraDenied: boolean;
  /** Why the last choice, or a part of it, was refused. */
  problemMessage?: string;
  openDialog(): void;
  /** Also clears `problemMessage`. */
  resetPicker(): void;
  pickFromSource(source: FileSource): void;
  openAppSettings(): void;
}

export function useFilePicker(
  remainingCount: number,
  onPick: (files: LocalFile[]) => void,
): FilePicker {
  const { t } = useTranslation('files');
  const device = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [problemMessage, setProblemMessage] = useState<string>();

  function closeDialog(problem?: PickProblem): void {
    const message = problem && t(PROBLEM_KEYS[problem], { maxCount: MAX_PHOTO_COUNT });
    setIsOpen(false);
    setProblemMessage(message);
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }

  // The dialog stays open until the picker returns: iOS cannot present one while a modal closes.
  const picking = useAction(async (source: FileSource) => {
    try {
      if (source === 'camera' && !(await device.camera.requestPermission())) {
        setIsCameraDenied(true);
        return;
      }
      const { files, problem } = await pickFiles(device, source, remainingCount);
      if (files.length > 0) {
        onPick(files);
      }
      closeDialog(problem);
    } catch {
      closeDialog('failed');
    }
  });

  return {
    isOpen,
    isPicking: picking.isRunning,
    isCameraDenied,
    problemMessage,
    openDialog() {
      if (remainingCount <= 0) {
        closeDialog('tooMany');
        return;
      }
      Keyboard.dismiss();
      setIsOpen(true);
      if (isCameraDenied) {
        void device.camera.hasPermission().then(isGranted => setIsCameraDenied(!isGranted));
      }
    },
    resetPicker: () => closeDialog(),
    pickFromSource: picking.run,
    openAppSettings() {
      closeDialog();
      void device.launcher.openAppSettings();
    },
  };
}
