import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DevControls } from '../devControls';

const NETWORK_ICONS = { wifi: Wifi, cellular: Signal, airplane: Plane };
const CLOCK_INTERVAL_MS = 10_000;

function formatClock(): string {
  return new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' });
}

/** The status bar, which shows whether a screen respects the safe area. */
export function StatusBar({ device }: Pick<DevControls, 'device'>): ReactElement {
  const NetworkIcon = NETWORK_ICONS[useStore(device).network];
  const [time, setTime] = useState(formatClock);
  useEffect(() => {
    const timer = setInterval(() => setTime(formatClock()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="status-bar" aria-hidden data-time={time}>
      <NetworkIcon size={18} strokeWidth={2.5} color="white" />
      <BatteryFull size={24} color="white" />
    </div>
  );
}
