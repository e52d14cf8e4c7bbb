import { useTranslation } from 'react-i18next';

import { useFormat } from '@/lib/format/useFormat';

export function useDistanceFormat() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  return {
    /** "650 m", "2.4 km" or "38 km". */
    formatDistance(metres: number): string {
      const roundedMetres = Math.round(metres / 10) * 10;
      if (roundedMetres < 1000) return `${roundedMetres} m`;
      return `${formatNumber(Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0)))} km`;
    },
    formatDuration(totalMinutes: number): string {
      const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
      return [
        hours > 0 && t('servicePoints.hours', { hours }),
        minutes > 0 && t('servicePoints.minutes', { minutes }),
      ]
        .filter(Boolean)
        .join(' ');
    },
  };
}
