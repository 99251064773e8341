import { retimeStops } from '../../core/itinerary/editing.js';
import { MAX_STOPS } from '../../core/itinerary/limits.js';
import { planStops } from '../../core/itinerary/planning.js';
import { createVisit } from '../../core/itinerary/visit.js';
import { createWalks } from '../../core/itinerary/walks.js';
import { now } from '../lib/clock.js';
import { HttpError, notFound } from '../lib/errors.js';
import { perPark } from '../lib/perPark.js';
import { runtime, today } from '../lib/runtime.js';
import { Itinerary } from '../models/Itinerary.js';
import { knownPlace, placeById, showTimesOn } from './content.js';
import { parkRouter } from './routing.js';
import { currentWaits } from './waits.js';

const parkWalks = perPark(({ places }) => createWalks(places, parkRouter()));

const refusal = (code, message) => new HttpError(409, code, message);

function visitOn(date, prefs) {
  const { calendar, park } = runtime;
  if (date < today()) throw refusal('datePassed', 'That date has passed.');
  if (date > calendar.lastPublished(today()) || calendar.dayOn(date).closed) {
    throw refusal('parkClosed', 'The park is not open on that date.');
  }
  return createVisit({
    date,
    prefs,
    now: now(),
    parkTime: calendar,
    places: park.places,
    walks: parkWalks(),
    waits: currentWaits(),
    shows: showTimesOn(date),
  });
}

/** A place can leave the park after the plan was last timed. */
const asItStands = (stop) =>
  !stop.done && placeById(stop.placeId)?.retired
    ? { ...stop, plannedAt: null, problem: 'retired' }
    : stop;

const recordOf = ({ _id, userId, date, prefs, stops, revision }) => ({
  id: _id,
  userId,
  date,
  prefs,
  stops: stops.map(asItStands),
  revision,
});

export async function itinerariesOf(userId, date) {
  const found = Itinerary.find({ userId, date: date ?? { $gte: today() } }).sort('date');
  return (await found.lean()).map(recordOf);
}

/** The guest's itinerary with this `id`, or else for this `date`. */
export async function ownItinerary(userId, { id, date }) {
  const saved = await Itinerary.findOne({ userId, ...(id ? { _id: id } : { date }) }).lean();
  if (!saved) throw notFound('itinerary');
  return recordOf(saved);
}

export async function planItinerary(userId, { date, prefs }) {
  const visit = visitOn(date, prefs);
  if (visit.starts >= visit.closes) {
    throw refusal('tooLate', `The park closes at ${visit.day.closesAt}. Pick another time or day.`);
  }
  const stops = planStops(visit);
  if (stops.length === 0) {
    const heights = prefs.withChildren
      ? ' Rides whose height limit is not known are left out.'
      : '';
    throw refusal(
      'nothingFits',
      `Nothing open fits those answers. Try another time or day.${heights}`,
    );
  }
  const saved = await Itinerary.findOneAndUpdate(
    { userId, date },
    { $set: { prefs, stops }, $inc: { revision: 1 } },
    { upsert: true, returnDocument: 'after', lean: true },
  );
  return recordOf(saved);
}

function checkPlaces(ids) {
  if (new Set(ids).size < ids.length) {
    throw refusal('alreadyPlanned', 'That place is already in this itinerary.');
  }
  if (ids.length > MAX_STOPS) {
    throw refusal('itineraryFull', `An itinerary holds ${MAX_STOPS} stops. Remove one first.`);
  }
}

const changedMeanwhile = () =>
  refusal('itineraryChanged', 'This itinerary was changed elsewhere. Check it and try again.');

export async function changeItinerary(userId, change) {
  const saved = await ownItinerary(userId, change);
  const { stops, add, prefs = saved.prefs, expectedRevision = saved.revision } = change;
  if (expectedRevision !== saved.revision) throw changedMeanwhile();
  checkPlaces([...stops.map(({ placeId }) => placeId), ...(add ? [add] : [])]);

  const wanted = stops.map(({ placeId, done }) => ({ place: knownPlace(placeId), done }));
  const timed = retimeStops(
    visitOn(saved.date, prefs),
    saved.stops,
    wanted,
    add && knownPlace(add),
  );
  const changed = await Itinerary.findOneAndUpdate(
    { _id: saved.id, revision: saved.revision },
    { $set: { prefs, stops: timed }, $inc: { revision: 1 } },
    { returnDocument: 'after', lean: true },
  );
  if (!changed) throw changedMeanwhile();
  return recordOf(changed);
}

/** For account deletion, inside its transaction. */
export const forgetItinerariesOf = (userId, session) =>
  Itinerary.deleteMany({ userId }, { session });
