import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Touchable } from '../../../shared/components/Touchable';
import { targetSize } from '../../../shared/theme';
import { usePhoneCall } from '../viewmodels/usePhoneCall';

/** An icon button beside a person's name. */
export function CallButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const { t } = useTranslation('calls');
  const callPhone = usePhoneCall();
  return (
    <Touchable aria-label={t('callPerson', { name })} onPress={() => callPhone(phone)}>
      <IconBadge icon="phone" size={targetSize.minimum} />
    </Touchable>
  );
}
