import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Dialog } from '../../../shared/components/Dialog';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row, RowGroup } from '../../../shared/components/Row';
import { useRecords } from '../../../shared/sync/useRecords';
import { sortBy } from '../../../shared/utils/collections';
import { formatPhone } from '../../../shared/utils/text';
import { usePhoneCall } from '../viewmodels/usePhoneCall';

const EMERGENCY_NUMBER = '119';

/** Calls 119 or an administrator. The numbers come from the cache, so they work offline. */
export function EmergencyCallButtons({ isPrimary }: { isPrimary?: boolean }): ReactNode {
  const { t } = useTranslation(['calls', 'common']);
  const callPhone = usePhoneCall();
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const contacts = sortBy(useRecords('administrator'), ({ name }) => name).flatMap(
    ({ name, phone }) => (phone ? [{ name, phone }] : []),
  );
  const onlyContact = contacts.length === 1 ? contacts[0] : undefined;
  const size = isPrimary ? 'regular' : 'compact';

  return (
    <ButtonRow
      secondary={
        <Button
          label={EMERGENCY_NUMBER}
          accessibilityLabel={t('callEmergency')}
          icon="phone"
          variant="secondary"
          size={size}
          onPress={() => callPhone(EMERGENCY_NUMBER)}
        />
      }
    >
      <Button
        label={t('callAdministrator')}
        icon="phone"
        variant={isPrimary ? 'danger' : 'secondary'}
        size={size}
        onPress={() => (onlyContact ? callPhone(onlyContact.phone) : setIsChooserOpen(true))}
      />
      {isChooserOpen && (
        <Dialog
          icon="phone"
          title={t('callAdministrator')}
          message={contacts.length === 0 ? t('noAdministrators') : undefined}
          onClose={() => setIsChooserOpen(false)}
        >
          {contacts.length > 0 && (
            <RowGroup>
              {contacts.map(({ name, phone }) => (
                <Row
                  key={phone}
                  title={name || formatPhone(phone)}
                  subtitle={name && formatPhone(phone)}
                  trailing={<IconBadge icon="phone" />}
                  onPress={() => callPhone(phone)}
                />
              ))}
            </RowGroup>
          )}
          <Button
            label={t('common:close')}
            variant="secondary"
            onPress={() => setIsChooserOpen(false)}
          />
        </Dialog>
      )}
    </ButtonRow>
  );
}
