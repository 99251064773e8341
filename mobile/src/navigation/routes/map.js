export default {
  Map: { title: 'Map', path: 'map', load: () => import('../../screens/map/MapScreen') },
  NearMe: {
    title: 'Near me',
    path: 'near-me',
    load: () => import('../../screens/directions/NearMeScreen'),
  },
  Directions: {
    title: 'Directions',
    path: 'directions/:to',
    load: () => import('../../screens/directions/DirectionsScreen'),
  },
};
