import { registrationSchema, signInSchema } from '../../core/schemas/account.js';
import * as accounts from '../controllers/accounts.js';

export default [
  {
    call: 'POST /auth/register',
    summary: 'Create an account and sign in',
    access: 'public',
    body: registrationSchema,
    status: 201,
    handle: accounts.register,
  },
  {
    call: 'POST /auth/login',
    summary: 'Sign in',
    access: 'public',
    body: signInSchema,
    handle: accounts.signIn,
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
];
