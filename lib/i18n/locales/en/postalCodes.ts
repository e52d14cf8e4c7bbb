export const postalCodes = {
  title: 'Postal codes',
  searchEverywhere: 'Neighbourhood or code',
  searchIn: 'Search in {{place}}',
  clearRegion: 'Clear province and district',
  promptTitle: 'Find any postal code',
  promptMessage:
    'Choose a province and district, or type at least {{minLength}} characters to search all of Türkiye. Provinces you open stay available offline.',
  resultCount_one: '1 result · tap to copy',
  resultCount_other: '{{count, number}} results · tap one to copy',
  firstResults: 'First {{count}} results · add a district or province to narrow them',
  copyHint: 'Copies the postal code',
  widenSearch: 'Search all of Türkiye',
};
