import * as Clipboard from 'expo-clipboard';

import { i18n } from '@/lib/i18n/i18n';

import { showErrorToast, showToast } from './Toast';

/** Puts `text` on the clipboard and confirms it with a toast. */
export function copyText(text: string): void {
  Clipboard.setStringAsync(text).then(
    () => showToast({ message: i18n.t('common.copied') }),
    showErrorToast,
  );
}
