import type { ServerModule } from '../serverModule.ts';
import { basketRouter } from './basket/routes.ts';
import { categoryOperatorRouter } from './catalogue/categoryOperatorRoutes.ts';
import { productOperatorRouter } from './catalogue/productOperatorRoutes.ts';
import { catalogueRouter } from './catalogue/routes.ts';
import { MAX_UPLOAD_BYTES } from './limits.ts';
import { deleteMemberOrders } from './orders/erasure.ts';
import { sendOrderMailJob } from './orders/mails.ts';
import { orderOperatorRouter } from './orders/operatorRoutes.ts';
import { shopOrderPurchaseHandler } from './orders/purchaseHandler.ts';
import { orderRouter } from './orders/routes.ts';

export const shopModule: ServerModule = {
  routers: [
    catalogueRouter,
    basketRouter,
    orderRouter,
    categoryOperatorRouter,
    productOperatorRouter,
    orderOperatorRouter,
  ],
  bodyLimits: { '/operator/products/:id/images': MAX_UPLOAD_BYTES },
  jobs: [sendOrderMailJob],
  purchaseHandler: shopOrderPurchaseHandler,
  deleteMemberData: (_dependencies, transaction, userId) => deleteMemberOrders(transaction, userId),
};
