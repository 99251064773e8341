import { screensIn } from './screensIn';

const screen = screensIn(() => import('../../screens/itinerary/screens'));

export default {
  Itinerary: { title: 'Itinerary', path: 'itinerary', load: screen('ItineraryScreen') },
  ItinerarySetup: {
    title: 'Plan your day',
    path: 'itinerary/setup',
    fullScreen: true,
    load: screen('SetupScreen'),
  },
  AddStop: { title: 'Add a stop', path: 'itinerary/add', load: screen('AddStopScreen') },
};
