import { createApiClient, type ApiClient } from '../api/apiClient';
import type { Schemas } from '../api/types';
import type { Device } from '../device/device';
import type { Destination } from '../navigation/routes';
import { Store } from '../utils/store';
import { readPreference, saveCredentials, savePreference } from './preferences';
import { openUserServices, type UserServices } from './userServices';

export interface SignedInState {
  status: 'signedIn';
  account: Schemas['Account'];
  /** The current site; absent for a user with no site. */
  membership?: Schemas['Membership'];
  /** Opens above Home when the site is entered. */
  destination?: Destination;
  /** Rises when a site is selected, also the current one, and so resets the navigation stack. */
  selectionCount: number;
  services: UserServices;
}

export type SessionState =
  { status: 'loading' } | { status: 'signedOut'; isExpired: boolean } | SignedInState;

function findMembership(
  { memberships }: Schemas['Account'],
  siteId?: string,
): Schemas['Membership'] | undefined {
  return memberships.find(membership => membership.siteId === siteId) ?? memberships[0];
}

/** Who is signed in, and on which site. */
export class Session {
  readonly state = new Store<SessionState>({ status: 'loading' });
  /** For the routes that need no token. */
  readonly publicApi: ApiClient;
  private accountRequestCount = 0;
  private newestAccountResponse?: { requestNumber: number; account: Schemas['Account'] };

  constructor(private readonly device: Device) {
    this.publicApi = createApiClient(device);
  }

  /** Reads only the phone's storage. */
  async restoreSession(): Promise<void> {
    const account = await readPreference(this.device, 'account');
    if (!account) {
      // The iOS keychain keeps a token when the app is reinstalled.
      await this.device.tokenStore.deleteToken();
    }
    const token = await this.device.tokenStore.readToken();
    if (account && token) {
      await this.openSession(account, token);
    } else {
      this.state.setValue({ status: 'signedOut', isExpired: false });
    }
  }

  async signIn(result: Schemas['SignInResult']): Promise<void> {
    const { token, ...account } = result;
    await saveCredentials(this.device, result);
    await this.openSession(account, token);
  }

  /** Clears the cache, and keeps the queue and drafts for this user's next sign-in. Works offline. */
  async signOut(): Promise<void> {
    const api = this.getSignedInState()?.services.api;
    await this.closeSession(false);
    // Offline, the token cannot be revoked; it is deleted from the phone and expires on the server.
    api?.delete('/auth/session').catch(() => undefined);
  }

  /** Reads the memberships again. With `selection`, it also enters that site. */
  async refreshAccount(selection?: { siteId: string; destination?: Destination }): Promise<void> {
    const services = this.getSignedInState()?.services;
    const account = services && (await this.fetchAccount(services));
    if (!services || !account?.user || services !== this.getSignedInState()?.services) {
      return;
    }
    await savePreference(this.device, 'account', account);
    const current = this.getSignedInState();
    if (current && (selection || JSON.stringify(account) !== JSON.stringify(current.account))) {
      const membership = findMembership(account, selection?.siteId ?? current.membership?.siteId);
      this.state.setValue({
        ...current,
        account,
        membership,
        destination: selection?.destination,
        selectionCount: current.selectionCount + (selection ? 1 : 0),
      });
      await savePreference(this.device, 'siteId', membership?.siteId ?? null);
      await this.eraseSites(
        services,
        account.memberships.map(({ siteId }) => siteId),
      );
    }
  }

  /** Enters another of the user's sites. Works offline. */
  async selectSite(siteId: string, destination?: Destination): Promise<void> {
    const current = this.getSignedInState();
    if (current) {
      this.state.setValue({
        ...current,
        membership: findMembership(current.account, siteId),
        destination,
        selectionCount: current.selectionCount + 1,
      });
      await savePreference(this.device, 'siteId', siteId);
    }
  }

  /** Stops the queue and the feed, and changes nothing that is stored. */
  stopServices(): void {
    const services = this.getSignedInState()?.services;
    services?.queue.stop();
    services?.feed.stop();
  }

  private getSignedInState(): SignedInState | undefined {
    const state = this.state.getValue();
    return state.status === 'signedIn' ? state : undefined;
  }

  /** A response that arrives after that of a later request is out of date, and yields to it. */
  private async fetchAccount({ api }: UserServices): Promise<Schemas['Account']> {
    const requestNumber = ++this.accountRequestCount;
    const account = await api.get('/account');
    if (!this.newestAccountResponse || requestNumber > this.newestAccountResponse.requestNumber) {
      this.newestAccountResponse = { requestNumber, account };
    }
    return this.newestAccountResponse.account;
  }

  private async openSession(account: Schemas['Account'], token: string): Promise<void> {
    const services = await openUserServices(this.device, {
      userId: account.user.id,
      token,
      onUnauthenticated: () => {
        if (this.getSignedInState()?.services.token === token) {
          void this.closeSession(true);
        }
      },
      // A failed refresh is repeated at the next foreground or reconnect.
      onAccessChanged: () => void this.refreshAccount().catch(() => undefined),
    });
    const membership = findMembership(account, await readPreference(this.device, 'siteId'));
    this.state.setValue({ status: 'signedIn', account, membership, selectionCount: 0, services });
  }

  private async closeSession(isExpired: boolean): Promise<void> {
    const services = this.getSignedInState()?.services;
    this.stopServices();
    this.state.setValue({ status: 'signedOut', isExpired });
    await savePreference(this.device, 'account', null);
    await Promise.all([
      this.device.tokenStore.deleteToken(),
      this.device.fileStore.clearDownloads(),
      this.device.notifier.clearNotifications(),
      services && this.eraseSites(services, []),
    ]);
  }

  private async eraseSites(
    { cache, feed }: UserServices,
    retainedSiteIds: string[],
  ): Promise<void> {
    const siteIds = [...cache.getSiteIds()].filter(siteId => !retainedSiteIds.includes(siteId));
    await Promise.all(siteIds.map(siteId => feed.eraseSite(siteId)));
  }
}
