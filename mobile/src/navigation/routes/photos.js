import { screensIn } from './screensIn';

const photoScreen = screensIn(() => import('../../screens/photos/photoScreens'));

export default {
  PhotoSetup: { title: 'Photo+ Setup', path: 'photo-plus', load: photoScreen('PhotoSetupScreen') },
  Media: { title: 'My Media', path: 'media', load: photoScreen('MediaScreen') },
  MediaViewer: {
    title: 'Ride photo',
    path: 'media/:id',
    fullScreen: true,
    load: photoScreen('MediaViewerScreen'),
  },
};
