import { showToast } from '@/components/Toast';
import type { ShareSheet } from '@/lib/services/AppServices';

/** Shows what would be shared, and keeps it in `preview.sharedText` for end-to-end tests. */
export const fakeShareSheet: ShareSheet = {
  shareText(message) {
    localStorage.setItem('preview.sharedText', message);
    showToast({ message, kind: 'info' });
    return Promise.resolve();
  },
  /** Saves the file as a browser download. */
  async sharePdf({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Downloading ${fileName} returned ${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },
  deleteSharedFiles: () => undefined,
};
