import { Share } from 'react-native';

import type { ShareSheet } from '@/lib/services/AppServices';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
};
