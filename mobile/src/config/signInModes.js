import {
  passwordResetSchema,
  registrationSchema,
  signInSchema,
} from '../../../core/schemas/account';
import { currentPassword, EMAIL, newPassword } from './accountFields';

/** The three ways in. `link` is how the other two offer this one. */
export const SIGN_IN_MODES = {
  signIn: {
    action: 'Sign in',
    link: 'I already have an account',
    headline: 'Welcome back',
    schema: signInSchema,
    fields: [EMAIL, currentPassword('password', 'Password')],
  },
  register: {
    action: 'Create account',
    link: 'Create an account',
    headline: 'Keep your tickets on your phone',
    schema: registrationSchema,
    fields: [
      { name: 'displayName', label: 'Name', autoComplete: 'name' },
      EMAIL,
      newPassword('password', 'Password'),
    ],
  },
  reset: {
    action: 'Reset password',
    link: 'Forgot your password?',
    headline: 'Choose a new password',
    note: 'Ask guest services for a one-time code, then enter it here.',
    schema: passwordResetSchema,
    fields: [
      EMAIL,
      { name: 'code', label: 'One-time code', autoCapitalize: 'characters', autoCorrect: false },
      newPassword('newPassword', 'New password'),
    ],
  },
};
