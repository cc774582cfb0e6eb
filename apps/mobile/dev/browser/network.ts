import type { Connectivity, Fetch, NetworkState } from '@sitelog/core';
import { createSwitchableNetwork } from '@sitelog/core/dev/switchableNetwork';
import { requestCodeRequestSchema } from '@sitelog/protocol';

import type { DevControls, DeviceSettings } from './devControls';

const NETWORK_STATES: Record<DeviceSettings['network'], NetworkState> = {
  wifi: { isConnected: true, isMetered: false },
  cellular: { isConnected: true, isMetered: true },
  airplane: { isConnected: false, isMetered: false },
};

export function createNetwork({ device, codeRequest }: DevControls): {
  connectivity: Connectivity;
  fetch: Fetch;
} {
  const network = createSwitchableNetwork(async (url, request) => {
    const response = await fetch(url, request);
    if (response.ok && url.endsWith('/auth/request-code')) {
      const { email } = requestCodeRequestSchema.parse(JSON.parse(String(request.body)));
      codeRequest.setState({ email });
    }
    return response;
  });

  network.setState(NETWORK_STATES[device.getState().network]);
  device.subscribe((settings, previous) => {
    if (settings.network !== previous.network) network.setState(NETWORK_STATES[settings.network]);
  });
  return { connectivity: network.connectivity, fetch: network.fetch };
}
