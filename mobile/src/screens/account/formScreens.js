// One import for all. The web build loads at start whatever two imports share, and zod is large.
export { default as ChangePasswordScreen } from './ChangePasswordScreen';
export { default as DeleteAccountScreen } from './DeleteAccountScreen';
export { default as EditProfileScreen } from './EditProfileScreen';
export { default as SignInScreen } from './SignInScreen';
