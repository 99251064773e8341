import { registerRootComponent } from 'expo';

// Before the app, whose modules can crash as they load. After Expo, which import() needs.
import './src/startReporting';

import App from './src/App';

registerRootComponent(App);
