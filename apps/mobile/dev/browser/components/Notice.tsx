import { showOverlay, SystemDialog } from './SystemDialog';

export function showNotice(title: string, message: string): Promise<undefined> {
  return showOverlay<undefined>((close) => (
    <SystemDialog title={title} onCancel={() => close(undefined)}>
      <p>{message}</p>
      <button onClick={() => close(undefined)}>Back to the app</button>
    </SystemDialog>
  ));
}
