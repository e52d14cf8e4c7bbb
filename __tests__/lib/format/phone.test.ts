import { formatPhoneInput, isPhoneComplete, normalizePhone } from '@/lib/format/phone';

const turkishInputs = [
  '+90 532 123 45 67',
  '0532 123 45 67',
  '5321234567',
  '905321234567',
  '0090 532 123 45 67',
  '+90 (0532) 123-45-67',
];

function typeCharacters(text: string) {
  return [...text].reduce((fieldText, character) => formatPhoneInput(fieldText + character), '');
}

describe('phone input', () => {
  it.each(turkishInputs)('formats %s when pasted', (input) => {
    expect(formatPhoneInput(input)).toBe('+90 532 123 45 67');
  });

  it.each(turkishInputs)('formats %s when typed', (input) => {
    expect(typeCharacters(input)).toBe('+90 532 123 45 67');
  });

  it.each(['+49 151 23456789', '0049 151 23456789'])('accepts the foreign number %s', (input) => {
    expect(normalizePhone(typeCharacters(input))).toBe('+4915123456789');
  });

  it('can be erased completely with backspace', () => {
    let fieldText = '+90 532 123 45 67';
    for (let count = 0; count < 17; count++) fieldText = formatPhoneInput(fieldText.slice(0, -1));

    expect(fieldText).toBe('');
  });

  it('does not turn a number with a surplus digit into a valid one', () => {
    expect(isPhoneComplete(normalizePhone(formatPhoneInput('0532 123 445 67')))).toBe(false);
  });
});
