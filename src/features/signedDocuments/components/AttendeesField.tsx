import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { FieldFrame } from '../../../shared/forms/FieldFrame';
import { PickerBox } from '../../../shared/forms/PickerBox';
import type { Form } from '../../../shared/forms/useForm';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useOnSiteUserIds } from '../../attendance';
import type { DraftValues } from '../services/draftValues';
import { addUserIds, removeUserIds, type Member } from '../services/members';

const NAMED_ATTENDEE_COUNT = 3;

interface Props {
  documentId: string;
  form: Form<DraftValues>;
  attendees: Member[];
}

export function AttendeesField({ documentId, form, attendees }: Props): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const navigation = useStackNavigation();
  const onSiteUserIds = useOnSiteUserIds();
  const { attendeeIds } = form.values;
  const error = form.errors.attendeeIds;
  const names = attendees
    .slice(0, NAMED_ATTENDEE_COUNT)
    .map(member => getDisplayName(member.name))
    .join(', ');
  const otherCount = attendees.length - NAMED_ATTENDEE_COUNT;
  return (
    <Card>
      <FieldFrame
        label={t('attendees')}
        isRequired
        error={error}
        counter={t('selectedCount', { selectedCount: attendees.length })}
      >
        <PickerBox
          label={t('attendees')}
          text={otherCount > 0 ? t('namesAndOthers', { names, otherCount }) : names}
          icon="chevron-right"
          isInvalid={!!error}
          onPress={() => navigation.navigate('AttendeePicker', { documentId })}
        />
      </FieldFrame>
      {removeUserIds([...onSiteUserIds], attendeeIds).length > 0 && (
        <Button
          label={t('everyoneOnSite', { onSiteCount: onSiteUserIds.size })}
          icon="users"
          variant="secondary"
          size="compact"
          onPress={() => form.updateValues({ attendeeIds: addUserIds(attendeeIds, onSiteUserIds) })}
        />
      )}
    </Card>
  );
}
