import {
  passwordChangeSchema,
  passwordResetSchema,
  profileChangesSchema,
  registrationSchema,
  signInSchema,
} from '../../core/schemas/account.js';
import * as accounts from '../controllers/accounts.js';
import { addressLimit } from '../middleware/addressLimit.js';

export default [
  {
    call: 'POST /auth/register',
    summary: 'Create an account and sign in',
    access: 'public',
    before: [addressLimit],
    body: registrationSchema,
    status: 201,
    handle: accounts.register,
  },
  {
    call: 'POST /auth/login',
    summary: 'Sign in',
    access: 'public',
    before: [addressLimit],
    body: signInSchema,
    handle: accounts.signIn,
  },
  {
    call: 'POST /auth/password',
    summary: 'Change the password, and sign other devices out',
    access: 'guest',
    body: passwordChangeSchema,
    handle: accounts.replacePassword,
  },
  {
    call: 'POST /auth/reset',
    summary: 'Set a password with a code from guest services, and sign in',
    access: 'public',
    before: [addressLimit],
    body: passwordResetSchema,
    handle: accounts.signInWithCode,
  },
  {
    call: 'POST /auth/logout',
    summary: "Revoke this device's token",
    access: 'guest',
    handle: accounts.signOut,
  },
  {
    call: 'GET /me',
    summary: "The guest's profile",
    access: 'guest',
    handle: accounts.showProfile,
  },
  {
    call: 'PATCH /me',
    summary: "Change the profile, the notification choices or this device's push token",
    access: 'guest',
    body: profileChangesSchema,
    handle: accounts.editProfile,
  },
  {
    call: 'DELETE /me',
    summary: 'Delete the account. Orders stay, anonymised, and tickets stay good at the gate',
    access: 'guest',
    handle: accounts.closeAccount,
  },
];
