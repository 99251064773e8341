import assert from 'node:assert/strict';
import { test } from 'node:test';

import { distanceM, localPlane, progressAlong } from '../core/geo.js';
import { walkingMinutes } from '../core/router.js';
import { openPark } from './support/park.js';
import { press, see, shot } from './support/phone.js';

const { server, newPhone } = await openPark();
const get = async (path) => (await fetch(`${server.url}/api${path}`)).json();
const places = await get('/places');
const [gate, ride] = ['main-entrance', 'pyroclast'].map((id) => places.find((it) => it.id === id));
const walk = await get(`/route?from=${gate.id}&to=${ride.id}`);
const LINK = `/directions/${ride.id}`;

const toFive = (metres) => Math.round(metres / 5) * 5;
const walkText = (metres) => `${walkingMinutes(metres)} min walk · ${toFive(metres)} m`;
const fixAt = ({ lat, lng }, accuracy = 5) => ({ latitude: lat, longitude: lng, accuracy });
const standingAt = (point) => ({ permissions: ['geolocation'], geolocation: fixAt(point) });

/** A point `metres` from the line, near its corner at `index`. */
function beside(index, metres) {
  const { toLngLat } = localPlane(walk.polyline[index]);
  const around = Array.from({ length: 72 }, (_, step) => {
    const angle = (step * Math.PI) / 36;
    const [lng, lat] = toLngLat([metres * Math.cos(angle), metres * Math.sin(angle)]);
    return { lat, lng, ...progressAlong(walk.polyline, { lat, lng }) };
  });
  const point = around.sort((a, b) => b.offM - a.offM)[0];
  assert.ok(point.offM > metres - 3);
  return point;
}

const seeRouteDrawn = (page) =>
  page.waitForFunction(() => {
    const map = globalThis.document.querySelector('canvas')?.map;
    const atRest = map?.getLayer('route') && map.loaded() && !map.isMoving();
    return atRest && map.queryRenderedFeatures({ layers: ['route'] }).length > 0;
  });

function recordRequests({ context }) {
  const urls = [];
  context.on('request', (request) => urls.push(new URL(request.url())));
  return { urls, routes: () => urls.filter(({ pathname }) => pathname === '/api/route') };
}

test('acceptance 10: with location denied, Directions asks for a start and draws a route', async (t) => {
  const phone = await newPhone(t, { permissions: [] });
  const { urls } = recordRequests(phone);
  const page = await phone.open(`/places/${ride.id}`);
  await press(page, /^Directions/);
  await see(page, 'Choose a starting place');
  await see(page, 'Location is off');
  await shot(page, 'directions-start');
  await press(page, /^Main Entrance/);
  await see(page, walkText(walk.distanceM));
  await seeRouteDrawn(page);
  await shot(page, 'directions');
  assert.deepEqual(
    urls.filter(({ origin, protocol }) => protocol.startsWith('http') && origin !== server.url),
    [],
  );
});

test('straying 40 m reroutes once, and 20 m or a poor fix does not', async (t) => {
  const phone = await newPhone(t, standingAt(gate));
  const { routes } = recordRequests(phone);
  const page = await phone.open(LINK);
  await see(page, /min walk/);

  const middle = Math.floor(walk.polyline.length / 2);
  async function moveTo(point, accuracy) {
    await phone.context.setGeolocation(fixAt(point, accuracy));
    await see(page, ` ${toFive(point.offM + point.remainingM)} m`);
  }
  await moveTo(beside(middle, 40), 80);
  await moveTo(beside(middle, 20));
  assert.equal(routes().length, 1);

  const reply = page.waitForResponse(/\/api\/route/);
  await phone.context.setGeolocation(fixAt(beside(middle, 40)));
  await reply;
  await see(page, 'From your location');
  await phone.context.setGeolocation(fixAt(ride));
  await see(page, 'You have arrived');
  assert.equal(routes().length, 2);
});

test('offline, the walk comes from the phone, beside the straight-line distance', async (t) => {
  const phone = await newPhone(t, { permissions: [], serviceWorkers: 'allow' });
  await see(await phone.open(LINK), 'Choose a starting place');
  await phone.goOffline();
  const page = await phone.open(LINK);
  await press(page, /^Main Entrance/);
  await see(page, `${toFive(distanceM(gate, ride))} m in a straight line`);
  await see(page, walkText(walk.distanceM));
  await seeRouteDrawn(page);
  await shot(page, 'directions-offline');
});

test('outside the park it asks for a start, and step-free is remembered', async (t) => {
  const phone = await newPhone(t, standingAt({ lat: gate.lat - 0.2, lng: gate.lng }));
  const { routes } = recordRequests(phone);
  let page = await phone.open(LINK);
  await see(page, 'You are outside the park');
  await press(page, /^Main Entrance/);
  await press(page, 'Step-free', 'checkbox');
  await page.waitForFunction(() => localStorage.getItem('park-guide/step-free'));

  const refusal = { code: 'noRoute', message: 'No way.', stepsOnly: true };
  await phone.context.route(/\/api\/route/, (call) => call.fulfill({ status: 404, json: refusal }));
  page = await phone.open(`${LINK}?from=${gate.id}`);
  await see(page, 'There is no step-free way there');
  assert.equal(routes().at(-1).searchParams.get('stepFree'), 'true');
});

test('Near me lists places by walking distance, and leads to directions', async (t) => {
  const phone = await newPhone(t, standingAt(gate));
  const page = await phone.open('/near-me');
  await see(page, /min walk/);
  await shot(page, 'near-me');
  const rows = await page.getByTestId('place-row').allInnerTexts();
  const metres = rows.map((text) => Number(/walk · (\d+) m/.exec(text)[1]));
  assert.ok(metres.length > 3);
  assert.deepEqual(
    metres,
    metres.toSorted((a, b) => a - b),
  );

  await press(page, 'Toilets', 'radio');
  await press(page, /^Harbour Gate Toilets/);
  await see(page, 'To Harbour Gate Toilets');
  await see(page, 'From your location');
});
