export default {
  Waits: {
    title: 'Wait Times',
    path: 'waits',
    load: () => import('../../screens/waits/WaitsScreen'),
  },
  Guide: {
    title: 'Park guide',
    path: 'guide',
    load: () => import('../../screens/guide/GuideScreen'),
  },
  Place: {
    title: 'Place',
    path: 'places/:id',
    load: () => import('../../screens/guide/PlaceScreen'),
  },
  Accessibility: {
    title: 'Accessibility',
    path: 'accessibility',
    load: () => import('../../screens/guide/AccessibilityScreen'),
  },
};
