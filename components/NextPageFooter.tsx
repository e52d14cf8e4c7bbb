import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { space, useColors } from '@/theme';

import { Button } from './Button';

/** The part of `useInfiniteQuery`'s result that paging needs. */
export type NextPageQuery = {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
};

export function NextPageFooter({ query }: { query: NextPageQuery }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (!query.hasNextPage) return null;
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
      ) : (
        query.isFetchNextPageError && (
          <Button
            variant="secondary"
            size="small"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => void query.fetchNextPage()}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: space.lg },
});
