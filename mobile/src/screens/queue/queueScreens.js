// One import for all, which keeps the parts that they share out of the web build's first load.
export { default as BookQueueScreen } from './BookQueueScreen';
export { default as GroupScreen } from './GroupScreen';
export { default as GroupsScreen } from './GroupsScreen';
export { default as ReservationsScreen } from './ReservationsScreen';
