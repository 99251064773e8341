import HomeScreen from '../../screens/home/HomeScreen';

export default {
  Home: { title: 'Home', path: '', screen: HomeScreen },
  News: { title: 'News', path: 'news/:id', load: () => import('../../screens/home/NewsScreen') },
  Hours: {
    title: 'Hours & Schedule',
    path: 'hours',
    load: () => import('../../screens/home/HoursScreen'),
  },
};
