import { createSecretKey } from 'node:crypto';

import * as z from 'zod';

import { SetupError } from './lib/errors.js';
import { DEMO_PARK_DIR } from './lib/paths.js';
import { parsePaymentKey, parseTicketKeys } from './lib/signingKeys.js';

const LOG_LEVELS = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'];

const required = () => z.string('is not set');
const secret = (length) => required().min(length, `needs ${length} characters or more`);
const count = (message) => z.string().trim().regex(/^\d+$/, message).transform(Number);

const parsedBy = (parse) =>
  required().transform((text, context) => {
    try {
      return parse(text);
    } catch (error) {
      context.issues.push({ code: 'custom', message: error.message, input: undefined });
      return z.NEVER;
    }
  });

const settings = z.object({
  PORT: count('is not a number').pipe(z.number().max(65535, 'is over 65535')).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PARK_DIR: z.string().default(DEMO_PARK_DIR),
  MONGO_URL: required(),
  OPERATOR_KEY: required().optional(),
  JWT_SECRET: secret(32),
  TICKET_KEYS: parsedBy(parseTicketKeys),
  PAYMENT_PUBLIC_KEY: parsedBy(parsePaymentKey),
  TRUST_PROXY: count('is the number of proxies in front, such as 1').default(0),
  CORS_ORIGINS: z.string().default(''),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `is not one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
  EXPO_PUBLIC_SENTRY_DSN: z
    .url({ protocol: /^https?$/, error: 'is not an address like https://key@host/project' })
    .optional(),
});

/** The variables that are set. An empty one counts as unset. */
export const setVariables = (env) =>
  Object.fromEntries(Object.entries(env).filter(([, value]) => value));

/** @param mode `demo` or `live` */
export function readConfig(env, mode) {
  const { data, error } = settings.safeParse(setVariables(env));
  if (error) {
    const lines = error.issues.map(({ path, message }) => `  ${path[0]}: ${message}`);
    throw new SetupError(`The server cannot start with these settings:\n${lines.join('\n')}`);
  }
  return {
    mode,
    port: data.PORT,
    host: data.HOST,
    parkDir: data.PARK_DIR,
    databaseUrl: data.MONGO_URL,
    operatorKey: data.OPERATOR_KEY,
    sessionKey: createSecretKey(Buffer.from(data.JWT_SECRET)),
    ticketKeys: data.TICKET_KEYS,
    paymentKey: data.PAYMENT_PUBLIC_KEY,
    trustProxy: data.TRUST_PROXY,
    corsOrigins: data.CORS_ORIGINS.split(/[\s,]+/).filter(Boolean),
    logLevel: data.LOG_LEVEL,
    crashReportOrigin: data.EXPO_PUBLIC_SENTRY_DSN && new URL(data.EXPO_PUBLIC_SENTRY_DSN).origin,
  };
}
