import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Screen } from '@/components/Screen';
import { useProduct } from '@/lib/api/catalogue';

import { ImageSelector } from './ImageSelector';
import { ZoomableImage } from './ZoomableImage';

/** Opens from the product's screen only, so the product is already loaded. */
export function ProductImageScreen({ route, navigation }: ScreenProps<'ProductImage'>) {
  const { t } = useTranslation();
  const { productId, imageIndex } = route.params;
  const product = useProduct(productId).data;
  const images = product?.images ?? [];
  const url = images[imageIndex];
  const selectImage = (index: number) => {
    if (images[index]) navigation.setParams({ imageIndex: index });
  };

  return (
    <Screen
      title={product?.title ?? t('shop.productTitle')}
      isScrollable={false}
      footer={<ImageSelector images={images} selectedIndex={imageIndex} onSelect={selectImage} />}
    >
      {url && (
        <ZoomableImage
          key={url}
          url={url}
          label={t('shop.imageLabel', { number: imageIndex + 1, total: images.length })}
          onSwipe={(step) => selectImage(imageIndex + step)}
        />
      )}
    </Screen>
  );
}
