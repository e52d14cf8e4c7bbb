import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import type { QueryState } from '@/components/QueryView';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { getErrorMessage } from '@/lib/api/errors';
import { refetchServicePoints } from '@/lib/api/servicePoints';
import { radius, sizes, space } from '@/theme';

/** The offline, error and loading states, small enough for the collapsed sheet. */
export function PointListFallback({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  if (query.isPaused) {
    return <Notice tone="neutral" icon="cloud-offline" message={t('servicePoints.listOffline')} />;
  }
  if (query.error) {
    return (
      <Row gap="sm" align="flex-start">
        <Column fill>
          <Notice tone="error" message={getErrorMessage(query.error)} />
        </Column>
        <IconButton
          variant="primary"
          icon="refresh"
          label={t('common.retry')}
          disabled={query.isFetching}
          onPress={() => void refetchServicePoints(queryClient)}
        />
      </Row>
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
