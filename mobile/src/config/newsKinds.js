import { mdiPartyPopper, mdiStarOutline, mdiTagOutline } from '@mdi/js';

export const NEWS_KINDS = {
  event: { text: 'Event', icon: mdiPartyPopper, tone: 'violet' },
  offer: { text: 'Offer', icon: mdiTagOutline, tone: 'orange' },
  promotion: { text: 'Promotion', icon: mdiStarOutline, tone: 'green' },
};
