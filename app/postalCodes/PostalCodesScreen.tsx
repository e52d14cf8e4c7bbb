import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RegionSheets, type Region, type RegionPicker } from '@/components/address/RegionSheets';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { List } from '@/components/List';
import { NoMatchesState } from '@/components/NoMatchesState';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { limits } from '@/lib/validation/limits';

import { PostalCodeIllustration } from './PostalCodeIllustration';
import { PostalCodeListSkeleton, PostalCodeRow } from './PostalCodeRow';
import { usePostalCodeResults } from './usePostalCodeResults';

const NO_REGION: Region = { province: '', district: '' };

export function PostalCodesScreen() {
  const { t } = useTranslation();
  const [region, setRegion] = useState(NO_REGION);
  const [openPicker, setOpenPicker] = useState<RegionPicker | null>(null);
  const [searchText, setSearchText] = useState('');
  const results = usePostalCodeResults(region, searchText);
  const count = results?.items?.length ?? 0;
  const countKey = results?.hasMore ? 'postalCodes.firstResults' : 'postalCodes.resultCount';
  const place = region.district || region.province;
  const clearRegion = () => setRegion(NO_REGION);

  function renderFallback() {
    if (!results) {
      return (
        <EmptyState
          illustration={<PostalCodeIllustration />}
          title={t('postalCodes.promptTitle')}
          message={t('postalCodes.promptMessage', { minLength: limits.minPostalCodeQueryLength })}
          action={{
            label: t('postalCodes.chooseProvince'),
            onPress: () => setOpenPicker('province'),
          }}
        />
      );
    }
    if (!results.items) {
      return <QueryFallback query={results.query} skeleton={<PostalCodeListSkeleton />} />;
    }
    return (
      <NoMatchesState
        searchText={searchText}
        action={place ? { label: t('postalCodes.widenSearch'), onPress: clearRegion } : undefined}
      />
    );
  }

  return (
    <Screen
      title={t('postalCodes.title')}
      isScrollable={false}
      updatedAt={results?.query.dataUpdatedAt || undefined}
      toolbar={
        <>
          <SearchField
            label={place ? t('postalCodes.searchIn', { place }) : t('postalCodes.searchEverywhere')}
            value={searchText}
            onChangeText={setSearchText}
            maxLength={limits.maxPostalCodeQueryLength}
          />
          <ChipRow>
            <Chip
              icon="map-outline"
              label={region.province || t('address.province')}
              onPress={() => setOpenPicker('province')}
            />
            <Chip
              icon="business-outline"
              label={region.district || t('address.district')}
              onPress={() => setOpenPicker(region.province ? 'district' : 'province')}
            />
            {place ? <Chip icon="close" label={t('common.clear')} onPress={clearRegion} /> : null}
          </ChipRow>
        </>
      }
    >
      <List
        // Another region starts at the top.
        key={`${region.province}/${region.district}`}
        data={results?.items}
        keyExtractor={(item) => `${item.province}/${item.district}/${item.neighbourhood}`}
        renderItem={({ item, index }) => (
          <PostalCodeRow
            postalCode={item}
            showsRegion={!region.district}
            isFirst={index === 0}
            isLast={index === count - 1}
          />
        )}
        ItemSeparatorComponent={null}
        header={
          count > 0 ? (
            <Text variant="caption" color="textSecondary" aria-live="polite">
              {t(countKey, { count })}
            </Text>
          ) : undefined
        }
        fallback={renderFallback()}
      />
      <RegionSheets
        value={region}
        onChange={setRegion}
        openPicker={openPicker}
        setOpenPicker={setOpenPicker}
      />
    </Screen>
  );
}
