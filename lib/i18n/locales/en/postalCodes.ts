export const postalCodes = {
  title: 'Postal codes',
  searchEverywhere: 'Neighbourhood or code',
  searchIn: 'Search in {{place}}',
  chooseProvince: 'Choose a province',
  promptTitle: 'Find any postal code',
  promptMessage:
    'Choose a province and district, or type at least {{minLength}} characters to search all of Türkiye. Provinces you open stay available offline.',
  resultCount_one: '1 result · tap to copy',
  resultCount_other: '{{count, number}} results · tap one to copy',
  firstResults: 'First {{count}} results · add a district to narrow down',
  copyHint: 'Copies the postal code',
  widenSearch: 'Search all of Türkiye',
};
