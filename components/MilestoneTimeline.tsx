import { useTranslation } from 'react-i18next';

import type { Tone } from '@/theme';

import { Timeline, type TimelineEntry } from './Timeline';

type Props = {
  /** Oldest first. `time` is `null` for a milestone that has not been reached. */
  milestones: readonly { title: string; time: string | null }[];
  formatTime: (instant: string) => string;
  tone: Tone;
};

/** The progress of a purchase through its fixed stages. */
export function MilestoneTimeline({ milestones, formatTime, tone }: Props) {
  const { t } = useTranslation();
  // A purchase that has reached its last milestone will not reach those that it skipped.
  const isClosed = Boolean(milestones.at(-1)?.time);
  const visibleMilestones = milestones.filter(({ time }) => time || !isClosed);
  const entries = visibleMilestones.map(({ title, time }, index): TimelineEntry => {
    if (!time) return { title, detail: t('common.notYet'), state: 'upcoming' };
    const isLatest = !visibleMilestones[index + 1]?.time;
    return { title, detail: formatTime(time), state: isLatest ? 'current' : 'past' };
  });

  return <Timeline entries={entries} tone={tone} />;
}
