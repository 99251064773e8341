import {
  mdiAccountEditOutline,
  mdiAccountRemoveOutline,
  mdiFaceRecognition,
  mdiImageMultipleOutline,
  mdiLockOutline,
  mdiReceiptTextOutline,
} from '@mdi/js';

export const VISIT_MENU = [
  { route: 'Orders', title: 'Orders', detail: 'Receipts and refunds', icon: mdiReceiptTextOutline },
  { route: 'PhotoSetup', title: 'Photo+', detail: 'Your selfie', icon: mdiFaceRecognition },
  {
    route: 'Media',
    title: 'My Media',
    detail: 'Ride photos and videos',
    icon: mdiImageMultipleOutline,
  },
];

export const ACCOUNT_MENU = [
  { route: 'EditProfile', title: 'Edit profile', icon: mdiAccountEditOutline },
  { route: 'ChangePassword', title: 'Change password', icon: mdiLockOutline },
  { route: 'DeleteAccount', title: 'Delete account', icon: mdiAccountRemoveOutline, tone: 'red' },
];
