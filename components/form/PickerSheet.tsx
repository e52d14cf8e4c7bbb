import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { filterBySearch } from '@/lib/format/search';
import { space, useGutter } from '@/theme';

import { ListCell } from '../ListCell';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { OptionRow, type Option } from './OptionRow';
import { SearchField } from './SearchField';

/** Longer lists open at full height with a search field. */
const MAX_SHORT_LIST_LENGTH = 8;

export type PickerSheetProps<Value extends string> = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** `undefined` while they load. */
  options: readonly Option<Value>[] | undefined;
  /** Shown while `options` is `undefined`, usually a `QueryFallback`. */
  fallback?: ReactNode;
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function PickerSheet<Value extends string>({
  options,
  fallback,
  value,
  onChange,
  ...sheetProps
}: PickerSheetProps<Value>) {
  const renderOption = (option: Option<Value>) => (
    <OptionRow
      label={option.label}
      description={option.description}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => {
        sheetProps.onClose();
        onChange(option.value);
      }}
    />
  );

  if (options && options.length <= MAX_SHORT_LIST_LENGTH) {
    return (
      <Sheet key="short" {...sheetProps}>
        <View role="radiogroup">
          {options.map((option) => (
            <View key={option.value}>{renderOption(option)}</View>
          ))}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet key="tall" isTall {...sheetProps}>
      {options ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View style={styles.fallback}>{fallback}</View>
      )}
    </Sheet>
  );
}

type SearchableOptionsProps<Value extends string> = {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
};

function SearchableOptions<Value extends string>({
  options,
  renderOption,
}: SearchableOptionsProps<Value>) {
  const { t } = useTranslation();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const SheetScrollView = useBottomSheetScrollableCreator();
  const [searchText, setSearchText] = useState('');
  const matches = filterBySearch(
    options,
    searchText,
    (option) => `${option.label} ${option.description ?? ''}`,
  );

  return (
    <>
      <View style={[styles.search, { paddingHorizontal: gutter }]}>
        <SearchField
          isOnSurface
          label={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        data={matches}
        CellRendererComponent={ListCell}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        renderScrollComponent={SheetScrollView}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: gutter,
          paddingBottom: Math.max(keyboardHeight, insets.bottom) + space.xl,
        }}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.fallback}>
            {t('common.noMatchFor', { searchText })}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: space.xs, paddingBottom: space.md },
  fallback: { flexGrow: 1, padding: space.xl },
});
