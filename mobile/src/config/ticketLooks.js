import { mdiCalendarRemove, mdiCancel, mdiCheckCircle, mdiLoginVariant } from '@mdi/js';

/** How each status of a ticket is shown, as a Badge's props. */
export const TICKET_LOOKS = {
  valid: { text: 'Valid', tone: 'green', icon: mdiCheckCircle },
  used: { text: 'Used', tone: 'violet', icon: mdiLoginVariant },
  expired: { text: 'Expired', tone: 'gold', icon: mdiCalendarRemove },
  refunded: { text: 'Refunded', tone: 'red', icon: mdiCancel },
};
