import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/client';
import type { ShareSheet } from '@/lib/services/AppServices';

const getDownloadDirectory = () => new Directory(Paths.cache, 'shared');

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },

  async sharePdf({ url, headers, fileName }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      headers,
      idempotent: true,
      signal: abortController.signal,
    }).finally(() => clearTimeout(timer));
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  deleteSharedFiles() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
