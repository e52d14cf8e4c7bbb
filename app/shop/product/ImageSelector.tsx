import { useTranslation } from 'react-i18next';

import { RadioTouchable } from '@/components/form/RadioTouchable';
import { Row } from '@/components/Stack';
import { createThemedStyles, radius, sizes, space } from '@/theme';

import { ProductThumbnail } from '../ProductThumbnail';

/** The side of one option with its border, plus the gap to the next. */
export const IMAGE_OPTION_SPACING = sizes.touchTarget + 2 * (space.xxs + 2) + space.xs;

type Props = {
  images: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  isVertical?: boolean;
};

export function ImageSelector({ images, selectedIndex, onSelect, isVertical }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (images.length < 2) return null;
  return (
    <Row role="radiogroup" wrap gap="xs" justify="center" style={isVertical && styles.vertical}>
      {images.map((url, index) => (
        <RadioTouchable
          key={url}
          aria-label={t('shop.imageLabel', { number: index + 1, total: images.length })}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.option, index === selectedIndex && styles.selected]}
        >
          <ProductThumbnail
            url={url}
            size={sizes.touchTarget}
            borderRadius={radius.icon - space.xs}
          />
        </RadioTouchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  vertical: { flexDirection: 'column' },
  option: {
    padding: space.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.icon,
  },
  selected: { borderColor: colors.brand },
}));
