// Takes a park's places from its map's tags.
import { flatDistance, roundPosition } from '../../core/geo.js';
import { CATEGORIES } from '../../core/placeCategories.js';
import { MAX_OFF_PATH_M } from '../../core/router.js';
import { isLand } from './lands.js';
import { anchorOf, boxOf, greatest, indexByBox, indexLines, positionsOf } from './shapes.js';
import { isBuilding, isPrivate, kindsBy, metresOf, nameKey, pathKind } from './tags.js';

const categoryOf = kindsBy({
  coaster: ['attraction=roller_coaster|alpine_coaster', 'roller_coaster=track|station'],
  thrill: ['attraction=drop_tower|bungee_jumping|pendulum_ride|pirate_ship|swing_carousel'],
  water: ['attraction=water_slide|log_flume|river_rafting|water_ride|lazy_river'],
  dark: ['attraction=dark_ride'],
  family: ['attraction=carousel|big_wheel|bumper_car|boat_ride|maze|summer_toboggan'],
  kids: ['attraction=kiddie_ride'],
  transport: ['attraction=train'],
  play: ['leisure=playground'],
  animal: ['attraction=animal', 'tourism=aquarium|zoo'],
  theatre: ['amenity=theatre|cinema'],
  outdoor: ['leisure=bandstand', 'amenity=stage'],
  restaurant: ['amenity=restaurant'],
  quick: ['amenity=fast_food|food_court'],
  cafe: ['amenity=cafe'],
  snack: ['amenity=ice_cream', 'shop=ice_cream|bakery'],
  bar: ['amenity=bar|pub|biergarten'],
  gifts: ['shop=gift|toys'],
  sweets: ['shop=confectionery|chocolate'],
  photo: ['shop=photo'],
  toilets: ['amenity=toilets'],
  firstAid: ['amenity=first_aid', 'emergency=first_aid', 'healthcare=first_aid'],
  entrance: ['entrance=main'],
  guestServices: ['information=office|visitor_centre', 'amenity=lost_property_office'],
  lockers: ['amenity=luggage_locker|locker|lockers'],
  atm: ['amenity=atm'],
  babyCare: ['amenity=baby_care|nursing_room'],
  drinkingWater: ['amenity=drinking_water'],
  quietRoom: ['amenity=quiet_room'],
  parking: ['amenity=parking'],
});
const plainTypeOf = kindsBy({
  ride: ['attraction', 'tourism=attraction'],
  shop: ['shop'],
  service: ['entrance=yes'],
});

/** `{type, category}` for tags that describe a place, or null. */
export function kindOfPlace(tags) {
  const category = categoryOf(tags);
  if (category) return { type: CATEGORIES[category].type, category };
  // Information boards are everywhere; one that fills a building is the guest services desk.
  if (tags.tourism === 'information' && isBuilding(tags)) {
    return { type: 'service', category: 'guestServices' };
  }
  const type = plainTypeOf(tags);
  return type ? { type, category: type === 'service' ? 'entrance' : '' } : null;
}

const RIDER_HEIGHTS_M = [0.5, 2.5];
// Further apart than this, two kiosks or toilets of one name are two places.
const SAME_PLACE_M = 20;

function heightCm(text) {
  const written = metresOf(text);
  // Mappers often leave the unit off centimetres; no rider is 100 metres tall.
  const metres = written >= 80 && /^\d+$/.test(text) ? written / 100 : written;
  const [least, most] = RIDER_HEIGHTS_M;
  return metres >= least && metres <= most ? Math.round(metres * 100) : undefined;
}

// `height` is how tall the ride stands, and a building's `min_height` is where its walls begin.
function riderHeights(tags) {
  const loose = isBuilding(tags) ? {} : tags;
  return {
    heightMinCm: heightCm(tags.minimum_height_requirement ?? loose.min_height),
    heightMaxCm: heightCm(tags.maximum_height_requirement ?? loose.max_height),
  };
}

// On a ride, `wheelchair=yes` does not say whether the guest must transfer.
function wheelchairOf(tags, { type, category }) {
  if (tags.wheelchair === 'no') return 'walk';
  const isRidden = type === 'ride' && category !== 'animal';
  return tags.wheelchair === 'yes' && !isRidden ? 'stay' : undefined;
}

function nameOf(tags, { type, category }) {
  if (tags.name) return tags.name;
  if (tags.entrance === 'main') return 'Main entrance';
  // An unnamed `entrance=yes` is any door of any building.
  return type === 'service' && category !== 'entrance' ? CATEGORIES[category].label : undefined;
}

function candidatesIn(features) {
  return features.flatMap((feature) => {
    const { tags, shape } = feature;
    const kind = !isPrivate(tags) && !isLand(feature) && kindOfPlace(tags);
    const name = kind && nameOf(tags, kind);
    if (!name) return [];
    const key = `${kind.type} ${nameKey(name) || name}`;
    return [{ ...kind, name, key, tags, shape, parts: feature.parts, xy: anchorOf(feature) }];
  });
}

function groupedBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    (groups.get(key) ?? groups.set(key, []).get(key)).push(item);
  }
  return [...groups.values()];
}

/** Of several places with one name, gathers those that stand together. */
function standingTogether(namesakes) {
  const near = indexByBox(namesakes, ({ xy }) => boxOf([xy]));
  const leaders = new Map();
  for (const leader of namesakes) {
    if (leaders.has(leader)) continue;
    for (const other of near(boxOf([leader.xy], SAME_PLACE_M))) {
      if (!leaders.has(other)) leaders.set(other, leader);
    }
  }
  return groupedBy(namesakes, (one) => leaders.get(one));
}

/** Gathers the features that are one place: a ride's station, building and every piece of track. */
const grouped = (candidates) =>
  groupedBy(candidates, ({ key }) => key).flatMap((namesakes) =>
    namesakes[0].type === 'ride' ? [namesakes] : standingTogether(namesakes),
  );

/** Most of a track is out of reach, so its pin goes where it comes closest to a path. */
function besidePath(tracks, paths) {
  const nearness = (xy) => -(paths.nearest(xy, MAX_OFF_PATH_M)?.gap ?? Infinity);
  return { ...tracks[0], xy: greatest(tracks.flatMap(positionsOf), nearness) ?? tracks[0].xy };
}

/** A mapper's point marks a place best, and a piece of track worst. Among equals, the middle one. */
function pinOf(group, paths) {
  const shape = ['point', 'area', 'line'].find((one) => group.some((item) => item.shape === one));
  const equals = group.filter((item) => item.shape === shape);
  if (shape === 'line') return besidePath(equals, paths);
  const mean = (axis) => equals.reduce((sum, { xy }) => sum + xy[axis], 0) / equals.length;
  const middle = [mean(0), mean(1)];
  return greatest(equals, ({ xy }) => -flatDistance(xy, middle));
}

const isOpenPath = ({ shape, tags }) =>
  shape === 'line' && pathKind(tags) === 'footway' && !isPrivate(tags);

export function findPlaces(features, plane) {
  const paths = indexLines(features.filter(isOpenPath).flatMap(({ parts }) => parts));
  return grouped(candidatesIn(features)).map((group) => {
    const { name, type, xy } = pinOf(group, paths);
    const category = group.find((item) => item.category)?.category ?? '';
    const tags = Object.fromEntries(group.flatMap((item) => Object.entries(item.tags)));
    const wheelchair = wheelchairOf(tags, { type, category });
    const [lng, lat] = roundPosition(plane.toLngLat(xy));
    const known = Object.entries({
      description: tags.description,
      ...(type === 'ride' && riderHeights(tags)),
      access: wheelchair && { wheelchair, sensory: [], companion: null },
    }).filter(([, value]) => value !== undefined);
    return { type, category, name, lat, lng, ...Object.fromEntries(known) };
  });
}
