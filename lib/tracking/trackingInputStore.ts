import { create } from 'zustand';

import { limits } from '@/lib/validation/limits';

import { findTrackingNumbers, parseTrackingInput } from './trackingNumbers';

type TrackingInputState = {
  /** The content of the Track screen's field, which Home and the scanner also fill. */
  text: string;
  /** The entries whose results are on screen. */
  submittedEntries: string[];
};

export const useTrackingInputStore = create<TrackingInputState>(() => ({
  text: '',
  submittedEntries: [],
}));

export function setTrackingText(text: string): void {
  useTrackingInputStore.setState({ text });
}

export function resetTrackingInput(): void {
  useTrackingInputStore.setState({ text: '', submittedEntries: [] });
}

/** Shows the results for `text` and tidies the field. Text over the limit stays as typed. */
export function submitTrackingText(text = useTrackingInputStore.getState().text): void {
  const entries = parseTrackingInput(text);
  useTrackingInputStore.setState(
    entries.length > limits.trackingBatchSize
      ? { text, submittedEntries: [] }
      : { text: entries.join('\n'), submittedEntries: entries },
  );
}

type ScanOutcome = 'added' | 'duplicate' | 'invalid' | 'limitReached';

/** Appends the tracking number in a barcode's content to the field. */
export function addScannedBarcode(content: string): ScanOutcome {
  const [trackingNo] = findTrackingNumbers(content);
  if (!trackingNo) return 'invalid';
  const entries = parseTrackingInput(useTrackingInputStore.getState().text);
  if (entries.includes(trackingNo)) return 'duplicate';
  if (entries.length >= limits.trackingBatchSize) return 'limitReached';
  setTrackingText([...entries, trackingNo].join('\n'));
  return 'added';
}
