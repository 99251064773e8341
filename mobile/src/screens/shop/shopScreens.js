export { default as ConfirmationScreen } from './ConfirmationScreen';
export { default as OrderScreen } from './OrderScreen';
export { default as OrdersScreen } from './OrdersScreen';
export { default as PhotoPassScreen } from './PhotoPassScreen';
export { default as PrintOrderScreen } from './PrintOrderScreen';
export { default as ShopScreen } from './ShopScreen';
