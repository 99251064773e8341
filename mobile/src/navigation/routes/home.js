import HomeScreen from '../../screens/home/HomeScreen';

export default {
  Home: { title: 'Home', path: '', screen: HomeScreen },
};
