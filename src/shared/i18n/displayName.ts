import i18next from 'i18next';

/** A member can check in, sign and report before entering a name. */
export function getDisplayName(name: string | null | undefined): string {
  return name || i18next.t('unnamedMember');
}
