import {
  mdiAccountCircleOutline,
  mdiClockOutline,
  mdiHomeVariantOutline,
  mdiMapOutline,
  mdiTicketConfirmationOutline,
} from '@mdi/js';

export const TABS = [
  { name: 'Home', title: 'Home', icon: mdiHomeVariantOutline },
  { name: 'Waits', title: 'Wait Times', icon: mdiClockOutline },
  { name: 'Map', title: 'Map', icon: mdiMapOutline },
  { name: 'Tickets', title: 'Tickets', icon: mdiTicketConfirmationOutline },
  { name: 'Me', title: 'Me', icon: mdiAccountCircleOutline },
];
