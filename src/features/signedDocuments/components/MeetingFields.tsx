import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { DateTimeField } from '../../../shared/forms/DateTimeField';
import { MAX_PHOTO_COUNT, PhotoField, PhotoStrip } from '../../files';
import { DraftTextField, LeaderField, TimeFields, type DraftFieldProps } from './DraftFields';

const MINUTE_OPTIONS = [30, 60, 120];

/** The one form of an education, council or inspection record. */
export function MeetingFields(props: DraftFieldProps): ReactNode {
  const { t } = useTranslation(['signedDocuments', 'signatures']);
  const { form } = props;
  const { values, updateValues } = form;
  return (
    <>
      <Card>
        <DraftTextField form={form} name="title" label={t('signatures:fields.title')} isRequired />
        <DraftTextField
          form={form}
          name="location"
          label={t('signatures:fields.location')}
          isRequired
        />
        <DraftTextField
          form={form}
          name="description"
          label={t('signatures:fields.content')}
          isRequired
          multiline
        />
      </Card>
      <Card>
        <DateTimeField
          mode="date"
          label={t('date')}
          isRequired
          value={values.date}
          onChange={date => updateValues({ date })}
        />
        <TimeFields form={form} minuteOptions={MINUTE_OPTIONS} isRequired />
        <LeaderField {...props} />
      </Card>
      <Card>
        <PhotoField
          value={values.photos}
          maxCount={MAX_PHOTO_COUNT - values.photoIds.length}
          hint={t('photosHint')}
          onChange={photos => updateValues({ photos })}
        />
        <PhotoStrip fileIds={values.photoIds} />
        {values.photoIds.length > 0 && (
          <Button
            label={t('removeSavedPhotos')}
            variant="dangerLink"
            size="compact"
            onPress={() => updateValues({ photoIds: [] })}
          />
        )}
      </Card>
    </>
  );
}
