import { useState } from 'react';

import { addDays } from '../../../core/dates';
import { CHILD_HEIGHT_CM } from '../../../core/heightRule';
import { parkDaysResource, parkResource } from '../stores/park';
import { ticketsResource } from '../stores/tickets';
import { arrivalsOn } from '../utils/arrivals';
import { useParkClock } from './useParkClock';
import { useResource, useSaved } from './useResource';

const DAYS_OFFERED = 30;
const USUAL = { thrill: 2, withChildren: false, dining: 'quick' };

/** The preferences in `answers`, or null when the height that was typed is not a child's. */
export function prefsFrom({ thrill, withChildren, dining, arrival, height }) {
  const prefs = { thrill, withChildren, dining, arrival };
  if (!withChildren || height.trim() === '') return prefs;
  const childHeightCm = Number(height.replace(',', '.'));
  const likely = childHeightCm >= CHILD_HEIGHT_CM.min && childHeightCm <= CHILD_HEIGHT_CM.max;
  return likely ? { ...prefs, childHeightCm } : null;
}

/**
 * The setup form. It offers the coming days and any later one that the guest has tickets for, and
 * starts from the answers of `earlier`, a plan that they already have.
 */
export function useItinerarySetup(earlier) {
  const park = useResource(parkResource);
  const calendar = useResource(parkDaysResource);
  const { parkTime, today, now } = useParkClock();
  const visitDates = new Set(
    useSaved(ticketsResource)
      ?.filter(({ status }) => status !== 'refunded')
      .map(({ visitDate }) => visitDate),
  );
  const [given, setGiven] = useState({});

  const lastOffered = today && addDays(today, DAYS_OFFERED - 1);
  const days = (today && calendar.data ? calendar.data : []).filter(
    ({ date }) => date >= today && (date <= lastOffered || visitDates.has(date)),
  );
  const isOpen = ({ date }) => parkTime.span(date)?.closes > now;
  const open = days.filter(isOpen);
  const day =
    open.find(({ date }) => date === (given.date ?? earlier?.date)) ??
    open.find(({ date }) => visitDates.has(date)) ??
    open[0];

  const arrivals = day ? arrivalsOn(day, parkTime, now) : [];
  const height = String(earlier?.prefs.childHeightCm ?? '');
  const wished = { ...USUAL, ...earlier?.prefs, height, ...given };
  const arrival = (arrivals.find(({ value }) => value === wished.arrival) ?? arrivals[0])?.value;

  return {
    status: park.data ? calendar : park,
    days,
    day,
    isOpen,
    arrivals,
    answers: { ...wished, arrival },
    answered: Object.keys(given).length > 0,
    change: (changes) => setGiven((last) => ({ ...last, ...changes })),
  };
}
