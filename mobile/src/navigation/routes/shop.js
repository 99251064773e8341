export default {
  Shop: {
    title: 'Ticket Shop',
    path: 'shop',
    fullScreen: true,
    load: () => import('../../screens/shop/ShopScreen'),
  },
  Confirmation: {
    title: 'Your order',
    path: 'orders/:id/confirmation',
    fullScreen: true,
    load: () => import('../../screens/shop/ConfirmationScreen'),
  },
  Orders: {
    title: 'Orders',
    path: 'orders',
    load: () => import('../../screens/shop/OrdersScreen'),
  },
  Order: {
    title: 'Order',
    path: 'orders/:id',
    load: () => import('../../screens/shop/OrderScreen'),
  },
};
