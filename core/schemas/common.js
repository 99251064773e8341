import * as z from 'zod';

export const dateSchema = z.iso.date('Use a real date, written YYYY-MM-DD.');
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time like 09:30.');
export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Use an ISO 8601 instant, like 2027-07-10T15:00:00Z.',
});
export const idSchema = z.string().min(1).max(120);

/** One line of a guest's own text, such as a name. */
export const lineOfText = (max) =>
  z
    .string()
    .trim()
    .max(max, `Use ${max} characters or fewer.`)
    .regex(/^[^\u0000-\u001f\u007f]*$/, 'Use one line of plain text.');
