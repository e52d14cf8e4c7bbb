import { useServices } from '@/lib/services/servicesContext';

import { showErrorToast } from './Toast';

/** Returns a function that opens the system share sheet. A failure becomes a toast. */
export function useShareText(): (message: string) => void {
  const { shareSheet } = useServices();
  return (message) => void shareSheet.shareText(message).catch(showErrorToast);
}
