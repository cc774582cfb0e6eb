import type { FileSharing, OutgoingFile } from '../../src/services';
import { showOverlay, SystemDialog } from './components/SystemDialog';

function downloadFile({ uri, fileName }: OutgoingFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const fileSharing: FileSharing = {
  async shareFile(file) {
    const isConfirmed = await showOverlay<boolean>((close) => (
      <SystemDialog title="Share sheet" onCancel={() => close(false)}>
        <p>{file.fileName}</p>
        <button onClick={() => close(true)}>Download</button>
        <button onClick={() => close(false)}>Cancel</button>
      </SystemDialog>
    ));
    if (isConfirmed) downloadFile(file);
  },
  async saveFile(file) {
    downloadFile(file);
    return 'saved';
  },
};
