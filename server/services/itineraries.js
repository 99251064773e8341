import { Itinerary } from '../models/Itinerary.js';

/** For account deletion, inside its transaction. */
export const forgetItinerariesOf = (userId, session) =>
  Itinerary.deleteMany({ userId }, { session });
