import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailItem } from '../../../shared/components/DetailItem';

/** The four facts that Korea's Personal Information Protection Act requires before a consent. */
const TERMS = ['items', 'purpose', 'retention', 'refusal'] as const;

export function HealthConsentTerms(): ReactNode {
  const { t } = useTranslation('profile');
  return TERMS.map(term => (
    <DetailItem key={term} label={t(`terms.${term}Label`)} value={t(`terms.${term}`)} />
  ));
}
