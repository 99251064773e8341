import { mdiLockOutline, mdiReceiptTextOutline } from '@mdi/js';

export const ACCOUNT_MENU = [
  { route: 'Orders', title: 'Orders', detail: 'Receipts and refunds', icon: mdiReceiptTextOutline },
  { route: 'ChangePassword', title: 'Change password', icon: mdiLockOutline },
];
