import { weekdayOf } from '../core/dates.js';

export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

export const weekdayKey = (date) => WEEKDAYS[weekdayOf(date)];

/** A day written `MM-DD` comes round every year. */
export const isYearly = (day) => /^\d\d-\d\d$/.test(day);

/** Whether a date lies in a range of dates or of yearly days, which may span the new year. */
export function isWithin(date, { from, to }) {
  if (!isYearly(from)) return (!from || from <= date) && (!to || date <= to);
  const day = date.slice(5);
  return from <= to ? from <= day && day <= to : from <= day || day <= to;
}

function dateIn(year, day) {
  const isLeapYear = new Date(Date.UTC(year, 1, 29)).getUTCMonth() === 1;
  return `${year}-${day === '02-29' && !isLeapYear ? '02-28' : day}`;
}

/** The dates of a yearly range's run that `date` lies in, or else of its next run. */
export function nextRun(date, { from, to }) {
  const year = Number(date.slice(0, 4));
  return [year - 1, year, year + 1]
    .map((start) => ({ from: dateIn(start, from), to: dateIn(start + (to < from ? 1 : 0), to) }))
    .find((run) => date <= run.to);
}
