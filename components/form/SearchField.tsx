import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, MAX_PINNED_FONT_SCALE, radius, sizes, space } from '@/theme';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextInput, type TextInputProps } from '../TextInput';

type Props = TextInputProps & {
  /** The placeholder, also read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A field on a card or in a sheet needs the field colour to stand out. */
  isOnSurface?: boolean;
  trailing?: ReactNode;
};

export function SearchField({ label, isOnSurface = false, trailing, ...inputProps }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, isOnSurface ? styles.onSurface : styles.raised]}>
      <Icon name="search-outline" size={20} color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingLeft: space.lg,
    paddingRight: 6,
    borderRadius: radius.full,
  },
  raised: { backgroundColor: colors.surface, boxShadow: `0 2px 8px ${colors.shadow}` },
  onSurface: { backgroundColor: colors.field },
}));
