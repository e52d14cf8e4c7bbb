import { hasWrongCheckDigit, parseTrackingInput } from '@/lib/tracking/trackingNumbers';

describe('parseTrackingInput', () => {
  it.each([
    ['a grouped international number', 'RR 123 456 785 TR', ['RR123456785TR']],
    ['a grouped domestic number', 'KP 0482 1937 465', ['KP04821937465']],
    ['a detached prefix', 'kp 04821937465', ['KP04821937465']],
    ['a comma-separated line', 'KP04821937465, KP07730018254', ['KP04821937465', 'KP07730018254']],
    ['two all-digit numbers', '1234567890 1234567891', ['1234567890', '1234567891']],
    ['duplicates in another case', 'Rr123456785tr\nRR123456785TR', ['RR123456785TR']],
    ['a lower-case i', 'rr123456785it', ['RR123456785IT']],
    ['the İ of a Turkish keyboard', 'RR123456785İT', ['RR123456785IT']],
    ['a text message', 'Gönderiniz KP04821937465 yola çıktı.', ['KP04821937465']],
    ['a message with long words', 'Teslimatiniz KP04821937465 tamamlandi', ['KP04821937465']],
    ['a message with a grouped number', 'Parcel: KP 0482 1937 465, thanks', ['KP04821937465']],
    ['a link', 'https://example.com/track?q=KP04821937465', ['KP04821937465']],
    ['non-breaking spaces', 'RR\u00a0123\u00a0456\u00a0785\u00a0TR', ['RR123456785TR']],
    ['blank lines', '\r\n KP04821937465 \r\n\r\n', ['KP04821937465']],
  ])('reads %s', (_, input, expectedEntries) => {
    expect(parseTrackingInput(input)).toEqual(expectedEntries);
  });

  it('keeps a line without a number as typed, in its position', () => {
    expect(parseTrackingInput('KP04821937465\nabc 12\nKP07730018254')).toEqual([
      'KP04821937465',
      'abc 12',
      'KP07730018254',
    ]);
  });
});

describe('hasWrongCheckDigit', () => {
  it.each(['RR123456785TR', 'RR473124829TR', 'RR000000005TR'])('accepts %s', (trackingNo) => {
    expect(hasWrongCheckDigit(trackingNo)).toBe(false);
  });

  it('detects a mistyped digit', () => {
    expect(hasWrongCheckDigit('RR123456795TR')).toBe(true);
  });

  it('does not judge a domestic number', () => {
    expect(hasWrongCheckDigit('KP04821937465')).toBe(false);
  });
});
