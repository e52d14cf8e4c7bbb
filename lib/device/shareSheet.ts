import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/lib/services/AppServices';

const getDownloadDirectory = () => new Directory(Paths.cache, 'shared');

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },

  async sharePdf(fileName, bytes) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  deleteSharedFiles() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
