import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radius, sizes, space } from '@/theme';

import { ProductThumbnail } from '../ProductThumbnail';

type Props = { images: string[]; selectedIndex: number; onSelect: (index: number) => void };

export function ImageSelector({ images, selectedIndex, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (images.length < 2) return null;
  return (
    <Row role="radiogroup" wrap gap="xs" justify="center">
      {images.map((url, index) => (
        <Touchable
          key={url}
          role="radio"
          aria-label={t('shop.imageLabel', { number: index + 1, total: images.length })}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.option, index === selectedIndex && styles.selected]}
        >
          <ProductThumbnail
            url={url}
            size={sizes.touchTarget}
            borderRadius={radius.icon - space.xs}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    padding: space.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.icon,
  },
  selected: { borderColor: colors.brand },
}));
