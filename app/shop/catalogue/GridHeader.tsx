import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { PickerSheet } from '@/components/form/PickerSheet';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ProductSort } from '@/lib/api/catalogue';
import { space } from '@/theme';

const SORTS: ProductSort[] = ['newest', 'price_asc', 'price_desc'];

type Props = { title: string; sort: ProductSort; onChangeSort: (sort: ProductSort) => void };

export function GridHeader({ title, sort, onChangeSort }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Button
        variant="text"
        size="small"
        icon="swap-vertical"
        label={t(`shop.sort.${sort}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <PickerSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('shop.sortTitle')}
        options={SORTS.map((value) => ({ value, label: t(`shop.sort.${value}`) }))}
        value={sort}
        onChange={onChangeSort}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -space.xs, marginBottom: -space.sm, marginRight: -space.sm },
});
