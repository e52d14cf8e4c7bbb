import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { QueryState } from '@/components/QueryView';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { getErrorMessage } from '@/lib/api/errors';
import { radius, sizes, space } from '@/theme';

/** The offline, error and loading states, small enough for the collapsed sheet. */
export function PointListFallback({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return <Notice tone="neutral" icon="cloud-offline" message={t('servicePoints.listOffline')} />;
  }
  if (query.error) {
    return (
      <Column gap="sm">
        <Notice tone="error" message={getErrorMessage(query.error)} />
        <Button
          variant="secondary"
          size="small"
          icon="refresh"
          label={t('common.retry')}
          isLoading={query.isFetching}
          onPress={() => void query.refetch()}
        />
      </Column>
    );
  }
  return (
    <SkeletonGroup>
      {Array.from({ length: 5 }, (_, index) => (
        <Row key={index} gap="md" style={styles.skeletonRow}>
          <Skeleton
            width={sizes.touchTarget}
            height={sizes.touchTarget}
            borderRadius={radius.icon}
          />
          <Column fill gap="sm">
            <Skeleton width="50%" />
            <Skeleton width="85%" height={10} />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { paddingTop: space.md },
});
