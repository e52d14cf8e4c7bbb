/** The server's last payment page opens this fixed deep link. */
export const PAYMENT_RETURN_PATH = 'payment-return';
export const PAYMENT_RETURN_URL = `turna://${PAYMENT_RETURN_PATH}`;
