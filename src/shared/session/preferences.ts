import type { Schemas } from '../api/types';
import { openTable } from '../database/databases';
import type { Device } from '../device/device';
import type { Language } from '../i18n/languages';

interface Preferences {
  language: Language;
  /** The signed-in user, so that a launch needs no network. */
  account: Schemas['Account'];
  siteId: string;
}

export async function readPreference<Key extends keyof Preferences>(
  device: Device,
  key: Key,
): Promise<Preferences[Key] | undefined> {
  const table = await openTable<Preferences[Key]>(device, 'preferences', 'preferences');
  return table.getValue(key);
}

export async function savePreference<Key extends keyof Preferences>(
  device: Device,
  key: Key,
  value: Preferences[Key] | null,
): Promise<void> {
  const table = await openTable<Preferences[Key]>(device, 'preferences', 'preferences');
  await table.saveValue(key, value);
}

export async function saveCredentials(
  device: Device,
  { token, ...account }: Schemas['SignInResult'],
): Promise<void> {
  // An interruption must not leave the previous user's account with the new token.
  await savePreference(device, 'account', null);
  await device.tokenStore.saveToken(token);
  await savePreference(device, 'account', account);
}
