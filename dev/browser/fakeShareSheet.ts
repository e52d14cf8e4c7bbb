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
  sharePdf(fileName, bytes) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },
  deleteSharedFiles: () => undefined,
};
