export default {
  Map: { title: 'Map', path: 'map', load: () => import('../../screens/map/MapScreen') },
};
