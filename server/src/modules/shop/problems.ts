import { defineProblems } from '../../http/problems.ts';

export const shopProblems = defineProblems({
  product_sold_out: { status: 409, en: 'This item has sold out.', tr: 'Bu ürün tükendi.' },
  insufficient_stock: {
    status: 409,
    en: 'Your basket can hold at most {maxQty} of this item.',
    tr: 'Sepetinizde bu üründen en fazla {maxQty} adet olabilir.',
  },
  basket_full: {
    status: 409,
    en: 'A basket holds at most {limit} different items.',
    tr: 'Sepete en fazla {limit} farklı ürün ekleyebilirsiniz.',
  },
  basket_changed: {
    status: 409,
    en: 'Your basket has changed. Please check it again.',
    tr: 'Sepetiniz değişti. Lütfen tekrar kontrol edin.',
  },
  basket_unavailable: {
    status: 409,
    en: 'Some items are no longer available. Please check your basket.',
    tr: 'Bazı ürünlerin stoğu yetersiz. Lütfen sepetinizi kontrol edin.',
  },
  order_status_conflict: {
    status: 409,
    en: 'This is not possible while the order is {status}.',
    tr: 'Sipariş {status} durumundayken bu işlem yapılamaz.',
  },
  too_many_categories: {
    status: 409,
    en: 'The shop holds at most {limit} categories.',
    tr: 'Mağazada en fazla {limit} kategori olabilir.',
  },
  category_not_empty: {
    status: 409,
    en: 'The category still has products or subcategories.',
    tr: 'Kategoride hâlâ ürün veya alt kategori var.',
  },
  stock_out_of_range: {
    status: 409,
    en: 'The stock is {stock} and must stay between 0 and {limit}.',
    tr: 'Stok şu anda {stock}; 0 ile {limit} arasında kalmalıdır.',
  },
  too_many_images: {
    status: 409,
    en: 'A product has at most {limit} images.',
    tr: 'Bir ürünün en fazla {limit} görseli olabilir.',
  },
  invalid_image: {
    status: 400,
    en: 'Send a JPEG, PNG or WebP image of at most {maxPixels} pixels.',
    tr: 'En fazla {maxPixels} piksellik bir JPEG, PNG veya WebP görseli gönderin.',
  },
});
