import * as z from 'zod';

import { lineOfText } from './common.js';

// bcrypt ignores everything past 72 bytes, so a longer password would be weaker than it looks.
const fitsBcrypt = (text) => new TextEncoder().encode(text).length <= 72;

export const emailSchema = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long.')
  .regex(/^[^\u0000-\u001f\u007f]*$/, 'Use one line of plain text.')
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an address like name@example.com.');

const currentPasswordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .refine(fitsBcrypt, 'That password is too long.');

const newPasswordSchema = z
  .string('Choose a password.')
  .min(8, 'Use at least 8 characters.')
  .refine(fitsBcrypt, 'That password is too long.');

const displayNameSchema = lineOfText(60).min(1, 'Enter your name.');

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const registrationSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

/** What is left out stays as it is. A new `email` needs `currentPassword`. */
export const profileChangesSchema = z
  .object({
    displayName: displayNameSchema,
    email: emailSchema,
    currentPassword: currentPasswordSchema,
    notifyNews: z.boolean('Use true or false.'),
    notifyVq: z.boolean('Use true or false.'),
    pushToken: lineOfText(4096).min(1).nullable(),
  })
  .partial();

export const isNewEmail = (typed, user) => typed.trim().toLowerCase() !== user.email;

export const profileFormSchema = (user) =>
  z
    .object({ displayName: displayNameSchema, email: emailSchema, currentPassword: z.string() })
    .refine(({ email, currentPassword }) => currentPassword || !isNewEmail(email, user), {
      path: ['currentPassword'],
      error: 'Enter your password.',
    });

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z
    .string('Enter the code from guest services.')
    .trim()
    .min(1, 'Enter the code from guest services.')
    .max(40, 'That code is too long.'),
  newPassword: newPasswordSchema,
});
