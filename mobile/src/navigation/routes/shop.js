import { screensIn } from './screensIn';

const shopScreen = screensIn(() => import('../../screens/shop/shopScreens'));

export default {
  Shop: { title: 'Ticket Shop', path: 'shop', fullScreen: true, load: shopScreen('ShopScreen') },
  PhotoPass: {
    title: 'Photo+ Pass',
    path: 'photo-pass',
    fullScreen: true,
    load: shopScreen('PhotoPassScreen'),
  },
  PrintOrder: {
    title: 'Print Order',
    path: 'media/:id/print',
    fullScreen: true,
    load: shopScreen('PrintOrderScreen'),
  },
  Confirmation: {
    title: 'Your order',
    path: 'orders/:id/confirmation',
    fullScreen: true,
    load: shopScreen('ConfirmationScreen'),
  },
  Orders: { title: 'Orders', path: 'orders', load: shopScreen('OrdersScreen') },
  Order: { title: 'Order', path: 'orders/:id', load: shopScreen('OrderScreen') },
};
