import { getAvailability, getOrders, getProducts } from '../api/shop';
import { createResource } from './createResource';
import { reloadPassCover } from './photos';

export const productsResource = createResource({ name: 'products', load: getProducts });
export const availabilityResource = createResource({ name: 'availability', load: getAvailability });
export const ordersResource = createResource({ name: 'orders', load: getOrders, personal: true });

/** Adds an order to the top of the list, or replaces it where it stands. */
export function keepOrder(order) {
  if (order.kind === 'photoPass' && order.status === 'paid') reloadPassCover();
  return ordersResource.update((orders = []) =>
    orders.some(({ id }) => id === order.id)
      ? orders.map((other) => (other.id === order.id ? order : other))
      : [order, ...orders],
  );
}
