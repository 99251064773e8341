import { lookOf } from '../../config/placeLooks';
import { colors, tones } from '../../theme';
import { mapColors } from '../../theme/map';

/** With this few places on the map, each gets its pin at every zoom. */
export const FEW_PLACES = 45;
const TYPE_ORDER = ['ride', 'show', 'dining', 'service', 'shop'];
const WAIT_WORDS = { closed: 'Closed', delayed: 'Delayed', vqOnly: 'Virtual' };
/** The pictures in assets/pins have three pixels to a point. */
const PIN_SCALE = 1 / 3;

const collection = (features) => ({ type: 'FeatureCollection', features });
const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});
const point = ({ lng, lat }, properties) => feature('Point', [lng, lat], properties);

export const isMapped = (place) => Number.isFinite(place.lat) && Number.isFinite(place.lng);

function waitTag(wait) {
  if (!wait) return '';
  if (wait.minutes === null) return WAIT_WORDS[wait.status] ?? '';
  return wait.stale ? `~${wait.label}` : wait.label;
}

function pinOf(place, wait, few) {
  const tag = place.type === 'ride' ? waitTag(wait) : '';
  const gate = place.category === 'entrance';
  return point(place, {
    id: place.id,
    name: place.name,
    tag,
    picture: `${place.category || place.type}${tag ? '-wait' : ''}`,
    colour: tones[lookOf(place).tone].ink,
    major: few || gate || place.type === 'ride',
    // Where pins would overlap, the lowest rank stays and the others shrink to dots.
    rank: gate ? -10 : TYPE_ORDER.indexOf(place.type) * 10 - (place.thrill ?? 0),
  });
}

/** The GeoJSON of each overlay source. */
export function pinData({ places, waitOf, selectedId }) {
  const pins = places
    .filter(isMapped)
    .map((place) => pinOf(place, waitOf?.(place), places.length <= FEW_PLACES));
  return {
    places: collection(pins.filter((pin) => pin.properties.id !== selectedId)),
    selected: collection(pins.filter((pin) => pin.properties.id === selectedId)),
  };
}
export const guestData = (position) => collection(position ? [point(position)] : []);
export const routeData = (route) =>
  collection(route?.length > 1 ? [feature('LineString', route)] : []);

function pinLayer(id, fonts, { scale = 1, layout, ...rest }) {
  return {
    id,
    type: 'symbol',
    layout: {
      'icon-image': ['get', 'picture'],
      'icon-size': PIN_SCALE * scale,
      'icon-offset': [
        'case',
        ['==', ['get', 'tag'], ''],
        ['literal', [0, 0]],
        ['literal', [0, 18]],
      ],
      'icon-padding': 1,
      'symbol-sort-key': ['get', 'rank'],
      'text-field': ['get', 'tag'],
      'text-font': [fonts.bold],
      'text-size': 11 * scale,
      'text-offset': [0, 1.65],
      'text-padding': 0,
      ...layout,
    },
    paint: { 'text-color': colors.ink },
    ...rest,
  };
}

const nameLayer = (id, fonts, offset, rest) => ({
  id,
  type: 'symbol',
  layout: {
    'text-field': ['get', 'name'],
    'text-font': [fonts.bold],
    'text-size': 12,
    'text-max-width': 8,
    'text-variable-anchor': ['bottom', 'top', 'left', 'right'],
    'text-radial-offset': ['case', ['==', ['get', 'tag'], ''], offset, offset + 0.3],
    'text-padding': 0,
    'text-justify': 'auto',
    'symbol-sort-key': ['get', 'rank'],
  },
  paint: {
    'text-color': ['get', 'colour'],
    'text-halo-color': colors.white,
    'text-halo-width': 1.6,
  },
  ...rest,
});

const dot = (id, colour, radius, rim) => ({
  id,
  type: 'circle',
  paint: {
    'circle-color': colour,
    'circle-radius': radius,
    'circle-stroke-color': colors.white,
    'circle-stroke-width': rim,
  },
});
const halo = (id, colour, radius) => ({
  id,
  type: 'circle',
  paint: { 'circle-color': colour, 'circle-radius': radius, 'circle-opacity': 0.25 },
});
const stroke = (id, colour, width) => ({
  id,
  type: 'line',
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: { 'line-color': colour, 'line-width': width },
});

/**
 * What changes while the map is open, by source, from the bottom up. MapLibre gives room to the
 * topmost symbols first, so the order is also who wins a crowded spot.
 */
export function overlays({ fonts }) {
  const major = ['==', ['get', 'major'], true];
  const minor = ['==', ['get', 'major'], false];
  const dotRadius = ['interpolate', ['linear'], ['zoom'], 14, 1.5, 18, 4];
  const always = { 'icon-allow-overlap': true, 'text-allow-overlap': true };
  return [
    {
      source: 'route',
      beforeId: 'building-names',
      layers: [stroke('route-edge', colors.white, 10), stroke('route', mapColors.guest, 6)],
    },
    {
      source: 'places',
      beforeId: 'land-names',
      layers: [
        dot('dots', ['get', 'colour'], dotRadius, 1),
        nameLayer('minor-names', fonts, 1.6, { filter: minor, minzoom: 17 }),
        pinLayer('minor-pins', fonts, { filter: minor, minzoom: 16.2 }),
        nameLayer('names', fonts, 1.6, { filter: major, minzoom: 15.8 }),
        pinLayer('pins', fonts, { filter: major }),
      ],
    },
    {
      source: 'selected',
      layers: [
        halo('selected-halo', colors.orange, 32),
        nameLayer('selected-name', fonts, 2.1),
        pinLayer('selected-pin', fonts, { scale: 1.3, layout: always }),
      ],
    },
    {
      source: 'guest',
      layers: [halo('guest-halo', mapColors.guest, 18), dot('guest', mapColors.guest, 7, 3)],
    },
  ];
}

/** The layers that answer a tap: a pin wins over a dot beside it. */
export const TAPPED_LAYERS = [['selected-pin', 'pins', 'minor-pins'], ['dots']];
