import { http } from './http';

const orderPath = (id) => `/orders/${encodeURIComponent(id)}`;

export const getProducts = () => http.getPublic('/products');
export const getAvailability = () => http.getPublic('/availability');
export const getOrders = () => http.get('/orders');
export const getOrder = (id) => http.get(orderPath(id));
export const postOrder = (request, key) =>
  http.post('/orders', request, { headers: { 'Idempotency-Key': key } });
export const postPayment = (id, payment) => http.post(`${orderPath(id)}/payment`, payment);
export const postDemoCharge = (orderId) => http.post('/demo/receipts', { orderId });
