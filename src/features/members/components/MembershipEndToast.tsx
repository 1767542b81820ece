import i18next from 'i18next';
import { useEffect } from 'react';
import { useToast } from '../../../shared/components/Toast';
import { useSession, useSite } from '../../../shared/session/SessionContext';

/** Says why the open site closes when the user's membership of it ends. */
export function MembershipEndToast(): null {
  const session = useSession();
  const showToast = useToast();
  const { siteId, siteName } = useSite();
  useEffect(
    () =>
      session.state.subscribe(() => {
        const state = session.state.getValue();
        if (
          state.status === 'signedIn' &&
          !state.account.memberships.some(membership => membership.siteId === siteId)
        ) {
          showToast(i18next.t('members:membershipEnded', { site: siteName }), 'error');
        }
      }),
    [session, showToast, siteId, siteName],
  );
  return null;
}
