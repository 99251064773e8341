import { createCalendar } from '../../../park/calendar.js';
import { loadPark } from '../../../park/loadPark.js';
import { showTimesOf } from '../../../park/shows.js';
import { createVisit } from '../../itinerary/visit.js';
import { createWalks } from '../../itinerary/walks.js';
import { createRouter } from '../../router.js';

const LONG_BEFORE = Date.parse('2027-06-01T12:00:00Z');
const USUAL_PREFS = { thrill: 2, withChildren: false, dining: 'quick', arrival: '09:00' };

/** A park folder, with `visit({date, time, waits, ...prefs})`. `time` is the park's clock that day. */
export async function parkToVisit(dir) {
  const { places, map, settings } = await loadPark(dir);
  const parkTime = createCalendar(settings, LONG_BEFORE);
  const router = createRouter(map?.graph);
  const walks = createWalks(places, router);
  const byId = new Map(places.map((place) => [place.id, place]));
  const showsOn = (date) => showTimesOf(settings.shows, parkTime.dayOn(date));

  function visit({ date = '2027-07-10', time, waits = [], ...prefs } = {}) {
    const now = time ? parkTime.instant(date, time) : LONG_BEFORE;
    return createVisit({
      date,
      prefs: { ...USUAL_PREFS, ...prefs },
      now,
      parkTime,
      places,
      walks,
      waits: waits.map((wait) => ({ status: 'open', updatedAt: now, ...wait })),
      shows: showsOn(date),
    });
  }
  return { places, router, parkTime, showsOn, visit, place: (id) => byId.get(id) };
}
