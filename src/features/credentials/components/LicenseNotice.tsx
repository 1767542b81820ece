import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../shared/components/Pill';
import { formatDate } from '../../../shared/utils/siteTime';
import { getLicenseStatus, type LicenseHolder } from '../services/licenseStatus';

interface Props {
  member: LicenseHolder;
  today: string;
  /** Also warns of a missing licence, as for a machine's operator. */
  isRequired?: boolean;
}

/** A warning strip for a licence that has expired or expires soon; otherwise nothing. */
export function LicenseNotice({ member, today, isRequired }: Props): ReactNode {
  const { t } = useTranslation('credentials');
  const status = getLicenseStatus(member, today);
  if (status === 'valid' || (status === 'missing' && !isRequired)) {
    return null;
  }
  const date = member.licenseExpiry ? formatDate(member.licenseExpiry, 'withYear') : '';
  return (
    <Pill
      isStrip
      tone="warning"
      icon={status === 'expiresSoon' ? 'clock' : 'alert-triangle'}
      label={t(`notices.${status}`, { date })}
    />
  );
}
