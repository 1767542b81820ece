import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../../shared/device/files';
import { FieldError, FieldFrame, type FieldProps } from '../../../shared/forms/FieldFrame';
import { MAX_PHOTO_COUNT } from '../services/pickFiles';
import { useDiscardFiles } from '../viewmodels/useDiscardFiles';
import { useFilePicker } from '../viewmodels/useFilePicker';
import { AddTile } from './AddTile';
import { PhotoGrid } from './PhotoGrid';
import { SourceDialog } from './SourceDialog';

interface Props extends Partial<FieldProps> {
  value: readonly LocalFile[];
  onChange(photos: LocalFile[]): void;
  /** Lower than `MAX_PHOTO_COUNT` when the record has photos already. */
  maxCount?: number;
}

export function PhotoField({
  value,
  onChange,
  maxCount = MAX_PHOTO_COUNT,
  label,
  error,
  ...field
}: Props): ReactNode {
  const { t } = useTranslation('files');
  const discardFiles = useDiscardFiles();
  const remainingCount = maxCount - value.length;
  const picker = useFilePicker(remainingCount, photos => onChange([...value, ...photos]));

  function removePhoto(photo: LocalFile): void {
    picker.resetPicker();
    onChange(value.filter(({ id }) => id !== photo.id));
    discardFiles([photo]);
  }

  return (
    <FieldFrame
      {...field}
      label={label ?? t('photos')}
      error={error}
      counter={`${value.length}/${maxCount}`}
    >
      {/* Above the tiles, because the area below the last one may be off screen. */}
      {picker.problemMessage && <FieldError message={picker.problemMessage} />}
      <PhotoGrid files={value} onRemove={removePhoto}>
        <AddTile label={t('addPhoto')} isInvalid={!!error} onPress={picker.openDialog} />
      </PhotoGrid>
      <SourceDialog
        picker={picker}
        sources={['camera', 'gallery']}
        title={t('addPhoto')}
        message={t('remaining', { remainingCount })}
      />
    </FieldFrame>
  );
}
