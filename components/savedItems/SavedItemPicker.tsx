import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { playHaptic } from '@/lib/device/haptics';
import { space } from '@/theme';

import { Button } from '../Button';
import { Chip, ChipRow } from '../Chip';
import type { Option } from '../form/OptionRow';
import { PickerSheet } from '../form/PickerSheet';
import type { IconName } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const MAX_CHIP_COUNT = 6;
const MAX_CHIP_LABEL_LENGTH = 24;

function truncateLabel(label: string): string {
  const characters = [...label];
  if (characters.length <= MAX_CHIP_LABEL_LENGTH) return label;
  return `${characters.slice(0, MAX_CHIP_LABEL_LENGTH).join('').trimEnd()}…`;
}

type Props<Item> = {
  title: string;
  icon: IconName;
  items: readonly Item[];
  describeItem: (item: Item) => Pick<Option, 'label' | 'description'>;
  onPick: (item: Item) => void;
};

/** The first items as one-tap chips, and all of them in a sheet. Renders nothing without items. */
export function SavedItemPicker<Item extends { id: string }>({
  title,
  icon,
  items,
  describeItem,
  onPick,
}: Props<Item>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (items.length === 0) return null;

  const options = items.map((item) => ({ value: item.id, ...describeItem(item) }));
  const pickItem = (id: string) => {
    const item = items.find((candidate) => candidate.id === id);
    if (item) onPick(item);
  };

  return (
    <Column gap="sm">
      {/* Smaller than a section's title, which would compete with the step's title above it. */}
      <Row gap="sm" justify="space-between">
        <Text role="heading" variant="smallStrong" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('savedItems.seeAll')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.action}
        />
      </Row>
      <ChipRow>
        {options.slice(0, MAX_CHIP_COUNT).map(({ value, label }) => (
          <Chip
            key={value}
            icon={icon}
            label={truncateLabel(label)}
            onPress={() => {
              playHaptic('selection');
              pickItem(value);
            }}
          />
        ))}
      </ChipRow>
      <PickerSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        options={options}
        value={undefined}
        onChange={pickItem}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  action: { marginVertical: -space.md, marginRight: -space.sm },
});
