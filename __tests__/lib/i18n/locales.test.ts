import { en } from '@/lib/i18n/locales/en';
import { tr } from '@/lib/i18n/locales/tr';

/** Replaces each text in `resource` with the sorted names of its placeholders. */
function extractPlaceholders(resource: object | string): object {
  if (typeof resource === 'string') {
    return [...new Set(resource.match(/(?<=\{\{\s*)\w+/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

it.each([en, tr])('gives the shop one name on Home and in the tab bar (%#)', ({ home }) => {
  expect(home.tiles.shop).toBe(home.tabs.Shop);
});

it('has the same keys and placeholders in English and Turkish', () => {
  expect(extractPlaceholders(tr)).toEqual(extractPlaceholders(en));
});
