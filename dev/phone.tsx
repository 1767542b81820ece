// The app with browser stand-ins. The panel shows this page in a frame; end-to-end tests open it.
import i18next from 'i18next';
import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { saveCredentials } from '../src/shared/session/preferences';
import { createDevSession } from './devApi';
import { createBrowserDevice } from './standIns/browserDevice';
import { applyFontScale } from './standIns/fontScale';
import { phoneControls } from './standIns/phoneControls';

async function main(): Promise<void> {
  applyFontScale();
  i18next.on('languageChanged', language => (document.documentElement.lang = language));
  const device = createBrowserDevice();
  const phone = new URLSearchParams(location.search).get('phone');
  if (phone) {
    await saveCredentials(device, await createDevSession(phone));
    history.replaceState(null, '', location.pathname);
  }
  window.phoneControls = phoneControls;
  createRoot(document.getElementById('root')!).render(<App device={device} />);
}

void main();
