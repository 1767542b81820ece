import i18next from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import type { Device } from '../shared/device/device';
import { useDevice } from '../shared/device/DeviceContext';
import { readPreference } from '../shared/session/preferences';
import { Session } from '../shared/session/Session';
import { SessionContext, SignedInContext } from '../shared/session/SessionContext';
import { useBackgroundSync } from '../shared/session/useBackgroundSync';
import { useStore } from '../shared/utils/useStore';
import { MainNavigator } from './MainNavigator';
import { SplashScreen } from './SplashScreen';

async function restoreApp(device: Device, session: Session): Promise<void> {
  const language = await readPreference(device, 'language');
  if (language) {
    await i18next.changeLanguage(language);
  }
  await session.restoreSession();
}

function BackgroundSync(): null {
  useBackgroundSync();
  return null;
}

export function SessionProvider(): ReactNode {
  const device = useDevice();
  const [session] = useState(() => new Session(device));
  const [restoreError, setRestoreError] = useState<unknown>();
  const state = useStore(session.state);

  useEffect(() => {
    restoreApp(device, session).catch(setRestoreError);
    return () => session.stopServices();
  }, [device, session]);

  if (restoreError) {
    throw restoreError;
  }
  if (state.status === 'loading') {
    return <SplashScreen />;
  }
  const signedIn = state.status === 'signedIn' ? state : null;
  // A new key discards the stack, so no screen outlives its user, site or role.
  const stackKey = [
    signedIn?.account.user.id,
    signedIn?.membership?.siteId,
    signedIn?.membership?.role,
    signedIn?.selectionCount,
  ].join();
  return (
    <SessionContext value={session}>
      <SignedInContext value={signedIn}>
        {signedIn && <BackgroundSync />}
        <MainNavigator key={stackKey} />
      </SignedInContext>
    </SessionContext>
  );
}
