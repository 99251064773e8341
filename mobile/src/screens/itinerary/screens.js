// One import for all three, since the web build loads at start whatever two imports share.
export { default as AddStopScreen } from './AddStopScreen';
export { default as ItineraryScreen } from './ItineraryScreen';
export { default as SetupScreen } from './SetupScreen';
