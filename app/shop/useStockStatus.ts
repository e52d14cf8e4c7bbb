import { useTranslation } from 'react-i18next';

const LOW_STOCK_THRESHOLD = 5;

export function useStockStatus(stock: number) {
  const { t } = useTranslation();
  if (stock === 0) return { label: t('shop.soldOut'), tone: 'neutral' } as const;
  if (stock <= LOW_STOCK_THRESHOLD)
    return { label: t('shop.lowStock', { stock }), tone: 'warning' } as const;
  return { label: t('shop.inStock', { stock }), tone: 'success' } as const;
}
