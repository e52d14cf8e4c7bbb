import { useTranslation } from 'react-i18next';

import { useApiUrl } from '@/lib/api/ApiProvider';
import { useServices } from '@/lib/services/servicesContext';

import { showErrorToast } from '../Toast';

/** Returns a function that shares the link to a shipment's public page. */
export function useShareShipment(): (trackingNo: string) => void {
  const { t } = useTranslation();
  const apiUrl = useApiUrl();
  const { shareSheet } = useServices();
  return (trackingNo) => {
    const url = `${apiUrl}/track/${trackingNo}`;
    shareSheet.shareText(t('tracking.shareMessage', { trackingNo, url })).catch(showErrorToast);
  };
}
