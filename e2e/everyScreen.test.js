import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { buildWorld } from '../server/test/support/walk/world.js';
import { axeFaults, clippedText, smallTargets } from './support/audit.js';
import { openPark } from './support/park.js';
import { see, shot } from './support/phone.js';
import { arrive, AT_THE_ENTRANCE, planTour } from './support/tour.js';

const { server, newPhone } = await openPark();
const world = await buildWorld(server);
const tour = await planTour(world);

const CRASHED = /This page stopped working/;
const OFFLINE = /offline/i;
const NEED_NO_DATA = ['Me', 'EditProfile', 'ChangePassword', 'SignIn'];

function forgetAllButTheAccount() {
  if (origin === 'null') return;
  for (const key of Object.keys(localStorage)) {
    if (!/(token|profile)$/.test(key)) localStorage.removeItem(key);
  }
}

async function eachStop(t, visit) {
  for (const stop of tour) await t.test(stop.screen, () => visit(stop));
}

/** Visits every screen with its data, and fails on what `faultsOn(page)` finds. */
async function inspect(t, { name, textScale, ...options }, faultsOn) {
  const visitors = await newPhone(t, options);
  const guests = await newPhone(t, { ...AT_THE_ENTRANCE, ...options });
  await guests.signIn(world.owner);
  await eachStop(t, async (stop) => {
    const page = await (stop.signedOut ? visitors : guests).open(stop.link, { textScale });
    await arrive(page, stop);
    await shot(page, `${name}/${stop.screen}`);
    assert.deepEqual(await faultsOn(page), []);
  });
}

test('the tour has a stop on every screen', () => {
  const dir = new URL('../mobile/src/navigation/routes/', import.meta.url);
  const screens = readdirSync(dir).flatMap(
    (file) => readFileSync(new URL(file, dir), 'utf8').match(/(?<=^ {2})[A-Z]\w+(?=: )/gm) ?? [],
  );
  assert.deepEqual(tour.map(({ screen }) => screen).sort(), screens.sort());
});

test('no screen has a serious axe fault or a small target', async (t) => {
  const faultsOn = async (page) => [...(await axeFaults(page)), ...(await smallTargets(page))];
  await inspect(t, { name: 'usual' }, faultsOn);
});

test('no screen clips its text at 200% on a 320-point phone', async (t) => {
  const small = { name: 'large-text', viewport: { width: 320, height: 568 }, textScale: 2 };
  await inspect(t, small, clippedText);
});

test('every screen offers Retry when the server fails and nothing is saved, then recovers', async (t) => {
  const phone = await newPhone(t, AT_THE_ENTRANCE);
  await phone.signIn(world.owner);
  await phone.context.addInitScript(forgetAllButTheAccount);
  await eachStop(t, async (stop) => {
    if (NEED_NO_DATA.includes(stop.screen)) return;
    await phone.context.route('**/api/**', (route) => route.fulfill({ status: 502 }));
    const page = await phone.open(stop.link);
    const retry = page.getByRole('button', { name: 'Retry' }).first();
    await retry.waitFor();
    await shot(page, `failing/${stop.screen}`);
    assert.equal(await page.getByText(CRASHED).count(), 0);
    await phone.context.unrouteAll();
    await retry.click();
    await arrive(page, stop);
  });
});

test('every screen opens from a cold start with no signal, shows what it had, and says so', async (t) => {
  const phone = await newPhone(t, { ...AT_THE_ENTRANCE, serviceWorkers: 'allow' });
  await phone.signIn(world.owner);
  const stops = tour.filter(({ signedOut }) => !signedOut);
  for (const stop of stops) await arrive(await phone.open(stop.link), stop);
  await phone.goOffline();
  for (const stop of stops) {
    await t.test(stop.screen, async () => {
      const page = await phone.open(stop.link);
      await arrive(page, stop);
      await see(page, OFFLINE);
      await shot(page, `offline/${stop.screen}`);
      assert.equal(await page.getByText(CRASHED).count(), 0);
    });
  }
});
