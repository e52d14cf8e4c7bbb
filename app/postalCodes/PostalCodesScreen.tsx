import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RegionFields, type Region } from '@/components/address/RegionFields';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { IconButton } from '@/components/IconButton';
import { SearchIllustration } from '@/components/illustrations/SearchIllustration';
import { List } from '@/components/List';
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
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [searchText, setSearchText] = useState('');
  // With the keyboard up, the pickers would leave a small phone no room for results.
  const isTyping = useKeyboardState((state) => state.isVisible) && isSearchFocused;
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
        />
      );
    }
    if (!results.items) {
      return <QueryFallback query={results.query} skeleton={<PostalCodeListSkeleton />} />;
    }
    return (
      <EmptyState
        illustration={<SearchIllustration />}
        title={t('common.noMatchTitle')}
        message={t('common.noMatchFor', { searchText })}
        action={place ? { label: t('postalCodes.widenSearch'), onPress: clearRegion } : undefined}
      />
    );
  }

  return (
    <Screen
      title={t('postalCodes.title')}
      isScrollable={false}
      updatedAt={results?.query.dataUpdatedAt || undefined}
      actions={
        place ? (
          <IconButton icon="close" label={t('postalCodes.clearRegion')} onPress={clearRegion} />
        ) : undefined
      }
      toolbar={
        <>
          <SearchField
            label={place ? t('postalCodes.searchIn', { place }) : t('postalCodes.searchEverywhere')}
            value={searchText}
            onChangeText={setSearchText}
            onFocus={() => setIsSearchFocused(true)}
            onBlur={() => setIsSearchFocused(false)}
            maxLength={limits.maxPostalCodeQueryLength}
          />
          {!isTyping && (
            <Card>
              <RegionFields value={region} onChange={setRegion} />
            </Card>
          )}
        </>
      }
    >
      <List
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
    </Screen>
  );
}
