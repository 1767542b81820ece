import { useEffect, useRef, useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import type { PhoneControls } from '../standIns/phoneControls';
import { ControlPanel } from './ControlPanel';

const CONTROLS_POLL_INTERVAL_MS = 200;

const TEST_USERS = [
  { phone: '010-0000-0001', label: 'Administrator, busy site' },
  { phone: '010-0000-1001', label: 'Worker, not checked in' },
  { phone: '010-0000-1002', label: 'Worker, on site' },
  { phone: '010-0000-0002', label: 'Administrator, empty site' },
  { phone: '010-0000-2001', label: 'Worker, empty site' },
];

function Preview(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PhoneControls>();
  // The frame publishes its controls at an unknown time after each load.
  useEffect(() => {
    const timer = setInterval(
      () => setControls(frameRef.current?.contentWindow?.phoneControls),
      CONTROLS_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <main>
      <iframe ref={frameRef} src="/phone.html" title="Musahi" />
      <aside>
        <h1>Musahi preview</h1>
        <p>
          Each tab is its own phone. The verification code is 123456; WRK234 joins the busy site.
        </p>
        <h2>Sign in as</h2>
        {TEST_USERS.map(({ phone, label }) => (
          <button
            key={phone}
            onClick={() =>
              frameRef.current?.contentWindow?.location.replace(`/phone.html?phone=${phone}`)
            }
          >
            {label} <small>{phone}</small>
          </button>
        ))}
        {controls && <ControlPanel controls={controls} />}
      </aside>
    </main>
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
