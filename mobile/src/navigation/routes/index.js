import account from './account';
import guide from './guide';
import home from './home';
import itinerary from './itinerary';
import map from './map';
import photos from './photos';
import queue from './queue';
import shop from './shop';
import tickets from './tickets';

/**
 * Every screen by name: its `title`, its link's `path`, and either the `screen` itself or a `load`
 * that imports it on demand. `fullScreen` hides the tab bar. Names in config/tabs.js are the tabs.
 */
export const ROUTES = {
  ...home,
  ...guide,
  ...map,
  ...tickets,
  ...shop,
  ...queue,
  ...itinerary,
  ...photos,
  ...account,
};
