import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { ParcelIllustration } from '@/components/illustrations/ParcelIllustration';
import { Section } from '@/components/Section';
import { Row } from '@/components/Stack';
import { clearRecentNumbers, useRecentNumbersStore } from '@/lib/tracking/recentNumbersStore';
import { submitTrackingText, useTrackingInputStore } from '@/lib/tracking/trackingInputStore';
import { limits } from '@/lib/validation/limits';

function trackAlongWithTypedNumbers(trackingNo: string): void {
  submitTrackingText(`${useTrackingInputStore.getState().text}\n${trackingNo}`);
}

/** What the Track screen shows before a lookup. */
export function RecentNumbers() {
  const { t } = useTranslation();
  const recentNumbers = useRecentNumbersStore((state) => state.recentNumbers);

  if (recentNumbers.length === 0) {
    return (
      <EmptyState
        illustration={<ParcelIllustration />}
        title={t('tracking.introTitle')}
        message={t('tracking.introMessage', { limit: limits.trackingBatchSize })}
      />
    );
  }
  return (
    <Section
      title={t('tracking.recent')}
      action={{ label: t('tracking.clearRecent'), onPress: clearRecentNumbers }}
    >
      <Row wrap gap="sm">
        {recentNumbers.map((trackingNo) => (
          <Chip
            key={trackingNo}
            icon="time-outline"
            label={trackingNo}
            onPress={() => trackAlongWithTypedNumbers(trackingNo)}
          />
        ))}
      </Row>
    </Section>
  );
}
