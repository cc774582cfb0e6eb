import { once } from 'node:events';

export default async function stopServerProcess() {
  const { serverProcess } = globalThis;
  if (!serverProcess.connected) return;
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
}
