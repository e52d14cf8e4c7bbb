import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { addScannedBarcode } from '@/lib/tracking/trackingInputStore';
import { limits } from '@/lib/validation/limits';

/** Returns the camera's callback, which reacts to each barcode once however many frames hold it. */
export function useScanHandler(): (content: string) => void {
  const { t } = useTranslation();
  // A ref, because many frames arrive before a state update would render.
  const seenContents = useRef(new Set<string>());

  return (content) => {
    if (seenContents.current.has(content)) return;
    seenContents.current.add(content);

    const outcome = addScannedBarcode(content);
    const kindByOutcome = {
      added: 'success',
      duplicate: 'info',
      invalid: 'error',
      limitReached: 'error',
    } as const;
    showToast({
      kind: kindByOutcome[outcome],
      message: t(`tracking.scanOutcome.${outcome}`, { limit: limits.trackingBatchSize }),
    });
  };
}
