import { formatInitials } from '@/lib/format/initials';

it.each([
  ['Elif Yılmaz', 'EY'],
  ['ilker can ışık', 'İI'],
  ['Sıla', 'S'],
])('abbreviates %s as %s', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});
