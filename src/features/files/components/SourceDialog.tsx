import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Notice } from '../../../shared/components/Notice';
import { Row, RowGroup } from '../../../shared/components/Row';
import type { FileSource } from '../services/pickFiles';
import type { FilePicker } from '../viewmodels/useFilePicker';

const SOURCE_ICONS = { camera: 'camera', gallery: 'image', pdf: 'file-text' } as const;

interface Props {
  picker: FilePicker;
  sources: FileSource[];
  title: string;
  message: string;
}

export function SourceDialog({ picker, sources, title, message }: Props): ReactNode {
  const { t } = useTranslation(['files', 'common']);
  if (!picker.isOpen) {
    return null;
  }
  const availableSources = sources.filter(source => source !== 'camera' || !picker.isCameraDenied);
  return (
    <Dialog icon="camera" title={title} message={message} onClose={picker.resetPicker}>
      {picker.isCameraDenied && (
        <Notice
          tone="warning"
          icon="camera-off"
          text={t('cameraDenied')}
          action={{ label: t('turnOn'), onPress: picker.openAppSettings }}
        />
      )}
      {availableSources.map(source => (
        <RowGroup key={source}>
          <Row
            title={t(`sources.${source}.title`)}
            subtitle={t(`sources.${source}.subtitle`)}
            leading={<IconBadge icon={SOURCE_ICONS[source]} />}
            onPress={() => picker.pickFromSource(source)}
          />
        </RowGroup>
      ))}
      <Button
        label={t(picker.isPicking ? 'common:loading' : 'common:cancel')}
        variant="secondary"
        isBusy={picker.isPicking}
        onPress={picker.resetPicker}
      />
    </Dialog>
  );
}
