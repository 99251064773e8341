import { getItineraries, postItinerary, putItinerary } from '../api/itineraries';
import { createResource } from './createResource';

export const itinerariesResource = createResource({
  name: 'itineraries',
  load: getItineraries,
  accepts: (plans) => Array.isArray(plans) && plans.every((plan) => Array.isArray(plan?.stops)),
  personal: true,
});

async function keep(plan) {
  await itinerariesResource.update((saved = []) =>
    [...saved.filter(({ date }) => date !== plan.date), plan].sort((a, b) =>
      a.date < b.date ? -1 : 1,
    ),
  );
  return plan;
}

/** Asks the server, since the plan may have been made on another phone. */
export const hasItinerary = async (date) =>
  (await getItineraries()).some((plan) => plan.date === date);

export const generateItinerary = async (date, prefs) => keep(await postItinerary({ date, prefs }));

/** Saves new `stops`, or a place id to `add`, and resolves to the plan with its new times. */
export async function changeItinerary(plan, { stops = plan.stops, add }) {
  const { date, revision } = plan;
  const wanted = stops.map(({ placeId, done }) => ({ placeId, done }));
  try {
    return await keep(await putItinerary({ date, expectedRevision: revision, stops: wanted, add }));
  } catch (error) {
    if (error.code === 'itineraryChanged') await itinerariesResource.reload();
    throw error;
  }
}
