// One import for both. The web build loads at start whatever two imports share, and zod is large.
export { default as ChangePasswordScreen } from './ChangePasswordScreen';
export { default as SignInScreen } from './SignInScreen';
