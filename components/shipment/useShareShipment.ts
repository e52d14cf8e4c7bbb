import { useTranslation } from 'react-i18next';

import { useApiUrl } from '@/lib/api/ApiProvider';

import { useShareText } from '../useShareText';

/** Returns a function that shares the link to a shipment's public page. */
export function useShareShipment(): (trackingNo: string) => void {
  const { t } = useTranslation();
  const apiUrl = useApiUrl();
  const shareText = useShareText();
  return (trackingNo) => {
    const url = `${apiUrl}/track/${trackingNo}`;
    shareText(t('tracking.shareMessage', { trackingNo, url }));
  };
}
