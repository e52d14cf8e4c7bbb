import { useTranslation } from 'react-i18next';

import { useConnectivityStore, useIsOnline } from '@/lib/connectivity/connectivityStore';
import { useFormat } from '@/lib/format/useFormat';
import { MAX_PINNED_FONT_SCALE } from '@/theme';

import { Notice } from './Notice';

/** `updatedAt` is when the data on screen was fetched, in epoch milliseconds; 0 means never. */
export function OfflineBanner({ updatedAt = 0 }: { updatedAt?: number }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const isOnline = useIsOnline();
  const hasNetwork = useConnectivityStore((state) => state.hasNetwork);
  if (isOnline) return null;

  const cause = hasNetwork ? t('common.serverUnreachable') : t('common.offline');
  const message =
    updatedAt > 0
      ? t('common.offlineWithAge', { cause, time: formatRecentTime(updatedAt) })
      : cause;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      message={message}
      maxFontScale={MAX_PINNED_FONT_SCALE}
    />
  );
}
