// What a park should know about its places and its map before guests find out.
import { isInside } from '../../core/geo.js';
import { mainEntrance } from '../../core/placeCategories.js';
import { createRouter } from '../../core/router.js';

// Car parks and ticket offices stand outside the fence.
const OUTSIDE_MARGIN_M = 100;
const SAMPLE_STARTS = 5;

const titleOf = ({ name, lat, lng }) => `${name} (${lat}, ${lng})`;

/** With no entrance to start from, the paths that serve the most places count as the park's. */
function walksTo(places, router) {
  const entrance = mainEntrance(places);
  if (entrance) {
    const distances = router.distancesFrom(entrance, places);
    if (distances.some((metres) => metres !== null)) return { from: entrance.name, distances };
  }
  const reached = (distances) => distances.filter((metres) => metres !== null).length;
  const stride = Math.ceil(places.length / SAMPLE_STARTS);
  const [distances] = places
    .filter((_, index) => index % stride === 0)
    .map((start) => router.distancesFrom(start, places))
    .sort((a, b) => reached(b) - reached(a));
  return { from: 'the rest of the park', distances };
}

/** The causes of warnings about places that are swapped, outside the park, or off the paths. */
export function checkPlaces(places, { outline, graph }) {
  const isInPark = (point) => isInside(outline, point, OUTSIDE_MARGIN_M);
  const { from, distances } = walksTo(places, createRouter(graph));
  const lost = places.filter((_, index) => distances[index] === null);
  const isSwapped = ({ lat, lng }) => !isInPark({ lat, lng }) && isInPark({ lat: lng, lng: lat });

  if (lost.length > 1 && lost.length === places.length && lost.every(isSwapped)) {
    return ['Latitude and longitude are swapped, either in every place or throughout the map.'];
  }
  if (graph.edges.length === 0) {
    return ['The map has no paths that guests may walk (highway=footway), so no directions.'];
  }
  return lost.map((place) => {
    if (isSwapped(place)) return `${titleOf(place)} has its latitude and longitude swapped.`;
    if (!isInPark(place)) return `${titleOf(place)} lies outside the park, and no path reaches it.`;
    return `No path reaches ${titleOf(place)} from ${from}.`;
  });
}
