import { bodyOf } from '../../server/test/support/sales.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';

/** The features of a map layer, once the map has come to rest with some of them drawn. */
export async function drawn(page, layer) {
  const found = await page.waitForFunction((id) => {
    const map = document.querySelector('canvas')?.map;
    if (!map?.getLayer(id) || !map.loaded() || map.isMoving()) return null;
    const features = map.queryRenderedFeatures({ layers: [id] });
    const described = features.map(({ properties, geometry }) => ({
      ...properties,
      ...(geometry.type === 'Point' && map.project(geometry.coordinates)),
    }));
    return described.length > 0 && described;
  }, layer);
  return found.jsonValue();
}

/** Waits until a stop's data is on show. */
export async function arrive(page, { shows, draws }) {
  await page.waitForFunction((text) => document.body?.innerText.includes(text), shows);
  if (draws) await drawn(page, draws);
}

/**
 * A stop on every screen for the owner of `buildWorld`'s records: the route's name, a `link`, and
 * some text that it `shows` once it has its data. A map also `draws` a layer.
 */
export async function planTour({ owner, ride, paid, group, media, itinerary }) {
  const [news] = await bodyOf(owner.get('/news'));
  const [ticket] = owner.tickets;
  await bodyOf(owner.patch(`/tickets/${ticket.id}`, { holderName: LONG_NAME }));

  return [
    { screen: 'Home', link: '/', shows: 'Open now' },
    { screen: 'News', link: `/news/${news.id}`, shows: news.title },
    { screen: 'Hours', link: '/hours', shows: 'Show times' },
    { screen: 'Waits', link: '/waits', shows: 'updated' },
    { screen: 'Guide', link: '/guide', shows: 'Aeronauts' },
    { screen: 'Place', link: `/places/${ride.id}`, shows: 'Good to know' },
    { screen: 'Accessibility', link: '/accessibility', shows: 'Aeronauts' },
    { screen: 'Map', link: '/map', shows: 'Near me', draws: 'pins' },
    { screen: 'NearMe', link: '/near-me', shows: 'min walk' },
    { screen: 'Directions', link: `/directions/${ride.id}`, shows: 'min walk', draws: 'paths' },
    { screen: 'Tickets', link: '/tickets', shows: LONG_NAME },
    { screen: 'TicketQr', link: `/tickets/${ticket.id}`, shows: ticket.shortCode },
    { screen: 'Shop', link: '/shop', shows: 'Day ticket' },
    { screen: 'Confirmation', link: `/orders/${paid.id}/confirmation`, shows: paid.reference },
    { screen: 'Orders', link: '/orders', shows: 'Day ticket' },
    { screen: 'Order', link: `/orders/${paid.id}`, shows: paid.reference },
    { screen: 'BookQueue', link: `/queue?placeId=${ride.id}`, shows: group.name },
    { screen: 'Reservations', link: '/reservations', shows: ride.name },
    { screen: 'Groups', link: '/groups', shows: group.name },
    { screen: 'Group', link: `/group/${group.id}`, shows: LONG_NAME },
    { screen: 'ItinerarySetup', link: '/itinerary/setup', shows: 'Which day?' },
    { screen: 'Itinerary', link: '/itinerary', shows: ' stops' },
    { screen: 'AddStop', link: `/itinerary/add?date=${itinerary.date}`, shows: ' cm' },
    { screen: 'PhotoSetup', link: '/photo-plus', shows: 'Open My Media' },
    { screen: 'Media', link: '/media', shows: 'days left' },
    { screen: 'MediaViewer', link: `/media/${media.id}`, shows: 'Download' },
    { screen: 'PhotoPass', link: '/photo-pass', shows: 'Pay' },
    { screen: 'PrintOrder', link: `/media/${media.id}/print`, shows: 'Photo mug' },
    { screen: 'Me', link: '/me', shows: owner.email },
    { screen: 'EditProfile', link: '/profile', shows: 'Email' },
    { screen: 'ChangePassword', link: '/password', shows: 'New password' },
    { screen: 'DeleteAccount', link: '/delete-account', shows: LONG_NAME },
    { screen: 'SignIn', link: '/sign-in', shows: 'Email', signedOut: true },
  ];
}

/** Playwright's options for a phone that stands at the demo park's main entrance. */
export const AT_THE_ENTRANCE = {
  permissions: ['geolocation'],
  geolocation: { latitude: 52.617, longitude: 1.05 },
};
