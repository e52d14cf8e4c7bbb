const TRACKING_NUMBER = /^[A-Z\d]{10,20}$/;
/** An international (UPU S10) number printed in groups, like `RR 123 456 785 TR`. */
const GROUPED_S10_NUMBER = /\b[A-Z]{2}(?:[ .-]*\d){9}[ .-]*[A-Z]{2}\b/g;
/** Any other number printed in groups, like `KP 0482 1937 465`. */
const GROUPED_NUMBER = /\b(?:[A-Z]{2}[ -]?)?\d+(?:[ -]\d+)*\b/g;
const S10_WEIGHTS = [8, 6, 4, 2, 3, 5, 9, 7];

export function isTrackingNumber(text: string): boolean {
  return TRACKING_NUMBER.test(text);
}

function removeSeparators(text: string): string {
  return text.replace(/[ .-]/g, '');
}

/** The tracking numbers in a line of text, a pasted message or a link. */
export function findTrackingNumbers(line: string): string[] {
  const text = line
    .normalize('NFKC')
    .toUpperCase()
    // A Turkish keyboard capitalises i as İ.
    .replaceAll('İ', 'I')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(GROUPED_S10_NUMBER, removeSeparators);
  if (isTrackingNumber(text)) return [text];

  // Among other words, only one with a digit is taken for a number.
  const words = text
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => isTrackingNumber(word) && /\d/.test(word));
  const groups = text.match(GROUPED_NUMBER) ?? [];
  const isOneGroupedNumber = groups[0] === text && words.length === 1;
  if (words.length > 0 && !isOneGroupedNumber) return words;

  const groupedNumbers = groups.map(removeSeparators).filter(isTrackingNumber);
  return groupedNumbers.length > 0 ? groupedNumbers : words;
}

/**
 * One entry per result card, in input order and without duplicates: each tracking number, and as
 * typed each line that holds none.
 */
export function parseTrackingInput(input: string): string[] {
  const entries = input
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean)
    .flatMap((line) => {
      const trackingNumbers = findTrackingNumbers(line);
      return trackingNumbers.length > 0 ? trackingNumbers : [line];
    });
  return [...new Set(entries)];
}

/** Whether an international (UPU S10) number contradicts its own check digit. */
export function hasWrongCheckDigit(trackingNo: string): boolean {
  if (!/^[A-Z]{2}\d{9}[A-Z]{2}$/.test(trackingNo)) return false;
  const digits = trackingNo.slice(2, 11);
  const sum = S10_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(digits[index]),
    0,
  );
  const remainder = sum % 11;
  const expectedDigit = remainder === 0 ? 5 : (11 - remainder) % 10;
  return Number(digits[8]) !== expectedDigit;
}
