import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from './StateMessage';

/** The empty state of a list whose search or filter excludes every item. */
export function NoMatchesMessage({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage icon="search" title={t('noMatchesTitle')} message={t('noMatchesMessage')}>
      {children}
    </StateMessage>
  );
}
