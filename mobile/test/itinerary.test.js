import { createParkTime } from '../../core/parkTime';
import { arrivalsOn } from '../src/utils/arrivals';
import { launchApp } from './support/app';
import { phone } from './support/phone';
import { withServer } from './support/server';

const server = withServer();
const PREFS = { thrill: 3, withChildren: false, dining: 'none', arrival: '09:30' };

const planFor = (guest, date) => guest.post('/itineraries', { date, prefs: PREFS });
const namesOn = (screen) => screen.getAllByTestId('stop-name').map(({ props }) => props.children);

test('a plan is made, reordered aloud, and read after a cold start in airplane mode', async () => {
  const guest = await server.newGuest();
  const { screen, press, fireEvent, waitFor } = await launchApp({ guest });
  const { AccessibilityInfo } = require('react-native');
  await press('Start itinerary');
  await press('With children', 'radio');
  fireEvent.changeText(await screen.findByLabelText("Shortest child's height in cm"), '104,5');
  await press('Generate');
  await screen.findByText('Sat 10 Jul · 12 stops');
  const [first, second, ...rest] = namesOn(screen);
  expect((await guest.get('/itineraries'))[0].prefs.childHeightCm).toBe(104.5);

  await press(`Move ${first} later`);
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      `${first} is now stop 2 of 12.`,
    ),
  );
  expect([...phone.storage.values()].join()).toContain('"revision":2');

  server.setOffline(true);
  const offline = await launchApp({ path: '/itinerary' });
  await offline.screen.findByRole('button', { name: `Remove ${first}`, disabled: true });
  expect(namesOn(offline.screen)).toEqual([second, first, ...rest]);
});

test('leaving the questions half answered asks first', async () => {
  const { screen, press } = await launchApp({ path: '/itinerary/setup' });
  await press('With children', 'radio');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByRole('radio', { name: 'With children', checked: true })).toBeTruthy();
  await press('Back');
  await press('Discard');
  await screen.findByText('Start itinerary');
});

test('a change made on another phone is shown, not overwritten', async () => {
  const guest = await server.newGuest();
  const plan = await planFor(guest, '2027-07-12');
  const { screen, press } = await launchApp({ path: '/itinerary', guest });
  await screen.findByText('Mon 12 Jul · 12 stops');
  await guest.put('/itineraries', { ...plan, stops: plan.stops.slice(0, 2) });
  await press(`Remove ${plan.stops[0].name}`);
  await screen.findByText(/changed elsewhere/);
  expect(namesOn(screen)).toEqual(plan.stops.slice(0, 2).map(({ name }) => name));
});

test('with plans for two days, adding a place asks which', async () => {
  const guest = await server.newGuest();
  await planFor(guest, '2027-07-11');
  await planFor(guest, '2027-07-12');
  const { screen, press } = await launchApp({ path: '/places/orrery', guest });
  await press('Add to itinerary');
  await press('Monday 12 July 2027');
  await screen.findByText(/^The Orrery is added at \d\d:\d\d on Mon 12 Jul\.$/);
  expect((await guest.get('/itineraries')).map(({ stops }) => stops.length)).toEqual([12, 13]);
});

test('arrival times run past midnight, and leave out those that have gone', () => {
  const day = { date: '2027-07-10', opensAt: '18:15', closesAt: '01:00', closed: false };
  const parkTime = createParkTime([{ from: '2027-01-01T00:00:00Z', minutes: 0 }], () => day);
  const titlesAt = (now) => arrivalsOn(day, parkTime, Date.parse(now)).map(({ title }) => title);
  expect(titlesAt('2027-07-10T09:00:00Z').slice(0, 2)).toEqual(['18:15', '18:30']);
  expect(titlesAt('2027-07-10T23:40:00Z')).toEqual(['Now', '00:00', '00:30']);
});
