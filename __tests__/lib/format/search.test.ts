import { filterBySearch } from '@/lib/format/search';

const provinces = ['Çanakkale', 'Iğdır', 'İstanbul', 'İzmir', 'Şanlıurfa'];

describe('filterBySearch', () => {
  it.each([
    ['izmir', 'İzmir'],
    ['ISTANBUL', 'İstanbul'],
    ['igdir', 'Iğdır'],
    [' sanli urfa ', 'Şanlıurfa'],
  ])('finds %s', (searchText, expectedProvince) => {
    expect(filterBySearch(provinces, searchText, String)).toEqual([expectedProvince]);
  });
});
