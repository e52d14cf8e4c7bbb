import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { copyText } from '@/components/copyText';
import { Icon } from '@/components/Icon';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PostalCode } from '@/lib/api/postalCodes';
import { createThemedStyles, radius, sizes, space, useIsLargeText } from '@/theme';

const SKELETON_WIDTHS = ['48%', '36%', '56%', '42%', '52%', '32%'] as const;

type Props = {
  postalCode: PostalCode;
  /** Shows the district and province, for a list that spans several. */
  showsRegion: boolean;
  /** The rows together look like one card, so the outer two have its corners. */
  isFirst: boolean;
  isLast: boolean;
};

export function PostalCodeRow({ postalCode, showsRegion, isFirst, isLast }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { province, district, neighbourhood, code } = postalCode;
  const region = `${district}, ${province}`;
  return (
    <View style={[styles.surface, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        aria-label={`${neighbourhood}, ${region}, ${code}`}
        accessibilityHint={t('postalCodes.copyHint')}
        onPress={() => copyText(code)}
        style={[styles.row, !isFirst && styles.separated]}
      >
        <Column style={isLargeText ? styles.fullWidth : styles.place}>
          <Text variant="smallStrong">{neighbourhood}</Text>
          {showsRegion && (
            <Text variant="caption" color="textSecondary">
              {region}
            </Text>
          )}
        </Column>
        <Text variant="heading" color="brand" style={styles.code}>
          {code}
        </Text>
        <Icon name="copy-outline" size={18} color="textSecondary" />
      </Touchable>
    </View>
  );
}

export function PostalCodeListSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <Card>
        {SKELETON_WIDTHS.map((width) => (
          <Row key={width} justify="space-between" style={styles.skeletonRow}>
            <Skeleton width={width} />
            <Skeleton width={72} height={20} />
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { paddingHorizontal: 20, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: space.sm,
    minHeight: sizes.control,
    paddingVertical: space.md,
  },
  place: { flex: 1 },
  fullWidth: { width: '100%' },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
  code: { fontVariant: ['tabular-nums'] },
  skeletonRow: { minHeight: sizes.touchTarget },
}));
