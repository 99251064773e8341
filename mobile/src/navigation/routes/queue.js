import { screensIn } from './screensIn';

const queueScreen = screensIn(() => import('../../screens/queue/queueScreens'));

export default {
  BookQueue: {
    title: 'Virtual queue',
    path: 'queue',
    fullScreen: true,
    load: queueScreen('BookQueueScreen'),
  },
  Reservations: {
    title: 'My Reservations',
    path: 'reservations',
    load: queueScreen('ReservationsScreen'),
  },
  Groups: { title: 'Boarding Groups', path: 'groups', load: queueScreen('GroupsScreen') },
  Group: {
    title: 'Boarding group',
    path: 'group/:id?',
    fullScreen: true,
    load: queueScreen('GroupScreen'),
  },
};
