import { createContext, useContext, useMemo } from 'react';
import type { ApiClient } from '../api/apiClient';
import type { Schemas } from '../api/types';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { Session, SignedInState } from './Session';
import type { UserServices } from './userServices';

export const SessionContext = createContext<Session | null>(null);
export const SignedInContext = createContext<SignedInState | null>(null);

export type Site = Schemas['Membership'] & { userId: string };

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** Null on the sign-in screens. */
export function useSignedInState(): SignedInState | null {
  return useContext(SignedInContext);
}

export function useAccount(): Schemas['Account'] {
  return useRequiredContext(SignedInContext, 'SignedInContext').account;
}

export function useUserServices(): UserServices {
  return useRequiredContext(SignedInContext, 'SignedInContext').services;
}

export function useApi(): ApiClient {
  return useUserServices().api;
}

/** The current site. Only for screens whose access is `member` or `admin`. */
export function useSite(): Site {
  const { account, membership } = useRequiredContext(SignedInContext, 'SignedInContext');
  const site = useMemo(
    () => membership && { ...membership, userId: account.user.id },
    [membership, account.user.id],
  );
  if (!site) {
    throw new Error('useSite was called for a user with no membership');
  }
  return site;
}
