import { addDays, DAY_MS } from './dates.js';

/** How long ride media is kept, and so how far back a pass may be dated. */
export const KEPT_DAYS = 30;

/** The operating days that a pass covers: its first date and the product's further `days`. */
export const passDates = (visitDate, { days = 0 }) => ({
  validFrom: visitDate,
  validTo: addDays(visitDate, days),
});

export const passCovers = ({ validFrom, validTo }, date) => validFrom <= date && date <= validTo;

/** Whole days until media is deleted. Its last hours count as one day; 0 means that it is gone. */
export const daysLeft = (expiresAt, now) =>
  Math.max(0, Math.ceil((new Date(expiresAt) - new Date(now)) / DAY_MS));
