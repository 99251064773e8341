import { colors } from '../../theme';
import { mapColors as ink } from '../../theme/map';

const EQUATOR_M = 40_075_017;
const TILE_POINTS = 512;
const ROUND = { 'line-cap': 'round', 'line-join': 'round' };

const kindIn = (...kinds) => ['match', ['get', 'kind'], kinds, true, false];
const has = (flag) => ['has', flag];
const not = (test) => ['!', test];
const byKind = (table, otherwise) => [
  'match',
  ['get', 'kind'],
  ...Object.entries(table).flat(),
  otherwise,
];
const byTint = (list) => [
  'match',
  ['get', 'tint'],
  ...list.flatMap((colour, tint) => [tint, colour]),
  list[0],
];

const layer = (type) => (id, from, paint, rest) => ({
  id,
  type,
  source: 'park',
  'source-layer': from,
  paint,
  ...rest,
});
const fill = (id, from, colour, rest) => layer('fill')(id, from, { 'fill-color': colour }, rest);
const circle = layer('circle');
function line(id, from, colour, width, { dashes, ...rest } = {}) {
  const paint = {
    'line-color': colour,
    'line-width': width,
    ...(dashes && { 'line-dasharray': dashes }),
  };
  return layer('line')(id, from, paint, { ...(!dashes && { layout: ROUND }), ...rest });
}

/** Gives `sized(metres, least, extra)`: true to scale at every zoom, but never too thin to see. */
function scaleAt(latitude) {
  const metresPerPoint = (EQUATOR_M * Math.cos((latitude * Math.PI) / 180)) / TILE_POINTS;
  return (metres, least, extra = 0) => [
    'interpolate',
    ['exponential', 2],
    ['zoom'],
    ...[14, 16, 17, 18, 21].flatMap((zoom) => [
      zoom,
      ['+', extra, ['max', least, ['*', metres, 2 ** zoom / metresPerPoint]]],
    ]),
  ];
}

const landscape = (sized) => [
  line('boundary', 'ground', ink.boundary, 5),
  fill('ground', 'ground', ink.ground),
  fill('lands', 'lands', byTint(ink.lands)),
  fill('parking', 'parking', ink.parking),
  fill('greenery', 'greenery', byKind(ink.greenery, ink.greenery.grass)),
  layer('fill')('ride-grounds', 'rides', { 'fill-color': ink.rideGround, 'fill-opacity': 0.5 }),
  line('plaza-edges', 'plazas', ink.pavingEdge, 2, { filter: not(has('private')) }),
  fill('plazas', 'plazas', ['case', has('private'), ink.backstage, ink.paving]),
  line('shores', 'water', ink.shore, sized(1.5, 1.5)),
  line('streams', 'streams', ink.water, sized(byKind({ river: 6 }, 2), 1.5)),
  fill('water', 'water', byKind({ lake: ink.water }, ink.pool)),
];

function ways(sized) {
  const width = ['coalesce', ['get', 'width'], 3];
  const backstage = ['any', has('private'), kindIn('road')];
  const walked = ['all', kindIn('footway', 'steps'), not(has('private'))];
  const open = { filter: ['all', walked, not(has('tunnel'))] };
  const bridged = ['all', walked, has('bridge')];
  return [
    line('backstage', 'paths', ink.backstage, sized(width, 0.6), { filter: backstage }),
    line('queues', 'paths', ink.queue, sized(0.5, 0.8), {
      filter: kindIn('queue'),
      minzoom: 17,
      dashes: [2, 1.5],
    }),
    line('tunnels', 'paths', ink.pavingEdge, sized(1.5, 1), {
      filter: ['all', walked, has('tunnel')],
      dashes: [1, 1],
    }),
    line('path-edges', 'paths', ink.pavingEdge, sized(width, 1.2, 1.5), open),
    // A plaza that is a bridge goes back over the water.
    fill('plaza-bridges', 'plazas', ink.paving, {
      filter: ['all', not(has('private')), has('bridge')],
    }),
    line('paths', 'paths', ink.paving, sized(width, 1.2), open),
    line('bridge-rails', 'paths', ink.bridge, sized(width, 1.2, 3), {
      filter: bridged,
      layout: {},
    }),
    line('bridges', 'paths', ink.deck, sized(width, 1.2), { filter: bridged, layout: {} }),
    line('steps', 'paths', ink.queue, sized(width, 2), {
      filter: kindIn('steps'),
      minzoom: 16,
      dashes: [0.2, 0.2],
    }),
    line(
      'barriers',
      'barriers',
      byKind({ hedge: ink.hedge }, ink.pavingEdge),
      sized(byKind({ hedge: 1 }, 0.25), 0.6),
      { minzoom: 17 },
    ),
  ];
}

function structures(sized) {
  const drop = [
    'interpolate',
    ['linear'],
    ['zoom'],
    15,
    ['literal', [0.3, 0.6]],
    19,
    ['literal', [2, 5]],
  ];
  const crown = ['/', ['coalesce', ['get', 'size'], 6], 2];
  const shown = not(has('tunnel'));
  const rides = { filter: ['all', shown, kindIn('coaster', 'slide', 'flume')] };
  const transport = { filter: ['all', shown, kindIn('rail', 'monorail', 'cableway')] };
  const colour = byKind({ flume: ink.shore }, byTint(ink.tracks));
  return [
    line('railways', 'tracks', ink.rail, sized(0.5, 0.8), transport),
    line('sleepers', 'tracks', ink.rail, sized(2, 3), {
      ...transport,
      minzoom: 16,
      dashes: [0.2, 1],
    }),
    circle('tree-shade', 'trees', {
      'circle-color': ink.treeShade,
      'circle-opacity': 0.5,
      'circle-radius': sized(crown, 1),
      'circle-translate': drop,
    }),
    circle('trees', 'trees', {
      'circle-color': ['case', has('conifer'), ink.conifer, ink.tree],
      'circle-radius': sized(crown, 1),
    }),
    layer('fill')(
      'walls',
      'buildings',
      { 'fill-color': ink.wall, 'fill-translate': drop },
      { filter: not(kindIn('roof')) },
    ),
    fill('buildings', 'buildings', byKind(ink.buildings, ink.buildings.other)),
    line('eaves', 'buildings', ink.wall, 0.6, { minzoom: 16.5 }),
    line('track-edges', 'tracks', colors.white, sized(1.2, 1.2, 1.2), rides),
    line('tracks', 'tracks', colour, sized(1.2, 1.2), rides),
    line('track-ties', 'tracks', colors.white, sized(0.6, 0.6), {
      ...rides,
      minzoom: 17.5,
      dashes: [0.6, 1.2],
    }),
    circle(
      'details',
      'details',
      {
        'circle-color': byKind({ fountain: ink.shore }, ink.bridge),
        'circle-radius': sized(0.6, 1.5),
      },
      { minzoom: 18 },
    ),
    circle(
      'entrances',
      'entrances',
      {
        'circle-color': colors.orange,
        'circle-radius': 5,
        'circle-stroke-color': colors.white,
        'circle-stroke-width': 2,
      },
      { filter: has('main') },
    ),
  ];
}

function names(fonts) {
  const label = (id, kinds, colour, layout, zooms) =>
    layer('symbol')(
      id,
      'labels',
      { 'text-color': colour, 'text-halo-color': colors.white, 'text-halo-width': 1.6 },
      {
        filter: kindIn(...kinds),
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [fonts.regular],
          'text-size': 11,
          'text-max-width': 7,
          ...layout,
        },
        ...zooms,
      },
    );
  const land = {
    'text-font': [fonts.bold],
    'text-size': ['interpolate', ['linear'], ['zoom'], 14, 10, 17, 15],
    'text-letter-spacing': 0.04,
    'text-max-width': 6,
  };
  return [
    label('building-names', ['building', 'plaza', 'parking'], colors.muted, {}, { minzoom: 17.5 }),
    label('garden-names', ['garden'], ink.gardenInk, {}, { minzoom: 17 }),
    label('water-names', ['water'], ink.waterInk, { 'text-size': 12 }, { minzoom: 15 }),
    label('land-names', ['land'], colors.navy, land, { maxzoom: 17.5 }),
  ];
}

/** Everything that is drawn from the park's tiles, from the bottom up. */
export function groundLayers({ center, fonts }) {
  const sized = scaleAt(center[1]);
  return [
    { id: 'outside', type: 'background', paint: { 'background-color': ink.outside } },
    ...landscape(sized),
    ...ways(sized),
    ...structures(sized),
    ...names(fonts),
  ];
}
