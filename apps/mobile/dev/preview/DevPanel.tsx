import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PermissionName } from '../../src/services';
import type { DevControls } from '../browser/devControls';
import type { PhoneRemote } from '../browser/phoneRemote';
import { approvePendingPurchases } from '../fakeBilling';
import { AccountSection } from './AccountSection';
import { Choice } from './Choice';

const PERMISSIONS: [PermissionName, string][] = [
  ['microphone', 'Microphone'],
  ['camera', 'Camera'],
  ['location', 'Location'],
];

function PhoneSection({ phone }: { phone: PhoneRemote }): ReactElement {
  const { device } = phone.controls;
  const settings = useStore(device);
  return (
    <section>
      <h2>Phone</h2>
      <Choice
        label="Network"
        value={settings.network}
        options={[
          ['wifi', 'Wi-Fi'],
          ['cellular', 'Cellular'],
          ['airplane', 'Airplane'],
        ]}
        onChange={(network) => device.setState({ network })}
      />
      {PERMISSIONS.map(([name, label]) => (
        <Choice
          key={name}
          label={label}
          value={settings[name]}
          options={[
            ['undetermined', 'Not asked'],
            ['granted', 'Allowed'],
            ['denied', 'Denied'],
          ]}
          onChange={(status) => device.setState({ [name]: status })}
        />
      ))}
      <Choice
        label="GPS"
        value={settings.gps}
        options={[
          ['available', 'Sample fix'],
          ['searching', 'No signal'],
          ['off', 'Off'],
        ]}
        onChange={(gps) => device.setState({ gps })}
      />
      <div className="row">
        <span>While recording</span>
        <button onClick={phone.interruptRecording}>Simulate a phone call</button>
      </div>
    </section>
  );
}

function ServicesSection({ controls }: { controls: DevControls }): ReactElement {
  const { transcriptionFailures, purchases } = controls;
  const { remainingCount } = useStore(transcriptionFailures);
  const { outcome, pendingPurchaseTokens } = useStore(purchases);
  return (
    <section>
      <h2>Services</h2>
      <label className="row">
        <span>Fail the next transcriptions</span>
        <input
          type="number"
          min={0}
          value={remainingCount}
          onChange={({ target }) =>
            transcriptionFailures.setState({
              remainingCount: Math.max(0, Math.trunc(Number(target.value))),
            })
          }
        />
      </label>
      <Choice
        label="Purchase"
        value={outcome}
        options={[
          ['purchased', 'Paid'],
          ['cancelled', 'Cancelled'],
          ['pending', 'Pending'],
          ['failed', 'Fails'],
        ]}
        onChange={(value) => purchases.setState({ outcome: value })}
      />
      {pendingPurchaseTokens.length > 0 && (
        <button onClick={() => approvePendingPurchases(purchases)}>
          Approve the pending purchase
        </button>
      )}
      <p>A transcript that starts with “Sample text” did not come from a speech engine.</p>
    </section>
  );
}

export function DevPanel({ phone }: { phone: PhoneRemote }): ReactElement {
  return (
    <>
      <AccountSection phone={phone} />
      <PhoneSection phone={phone} />
      <ServicesSection controls={phone.controls} />
    </>
  );
}
