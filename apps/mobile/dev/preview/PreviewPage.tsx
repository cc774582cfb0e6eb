import './preview.css';

import { useCallback, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { PHONE_READY_EVENT, PHONE_WINDOW_NAME, type PhoneRemote } from '../browser/phoneRemote';
import { DevPanel } from './DevPanel';
import { SecondPhoneLink } from './SecondPhoneLink';

function PreviewPage(): ReactElement {
  const [phone, setPhone] = useState<PhoneRemote>();
  const observeFrame = useCallback((frame: HTMLIFrameElement | null) => {
    frame?.addEventListener(PHONE_READY_EVENT, () => setPhone(frame.contentWindow?.phone));
  }, []);

  return (
    <main className="preview">
      <div className="phone-frame">
        <iframe ref={observeFrame} name={PHONE_WINDOW_NAME} title="Phone" src="/" />
      </div>
      <aside aria-label="Dev panel">
        <header>
          <h1>SiteLog</h1>
          <p>{phone ? 'The phone app, running in your browser.' : 'Starting the phone…'}</p>
        </header>
        {phone && <DevPanel phone={phone} />}
      </aside>
    </main>
  );
}

function SecondTabMessage(): ReactElement {
  return (
    <main className="preview second-tab">
      <h1>This phone is open in another tab</h1>
      <p>Close that tab and the phone appears here.</p>
      <SecondPhoneLink />
    </main>
  );
}

/** Only one tab of an origin can have the database open. Another waits for its turn. */
export function showPreviewPage(): void {
  const root = createRoot(document.body.appendChild(document.createElement('div')));
  document.documentElement.classList.add('preview-page');
  void navigator.locks.query().then(({ held = [] }) => {
    if (held.some((lock) => lock.name === PHONE_WINDOW_NAME)) root.render(<SecondTabMessage />);
    return navigator.locks.request(PHONE_WINDOW_NAME, () => {
      root.render(<PreviewPage />);
      return new Promise(() => {});
    });
  });
}
