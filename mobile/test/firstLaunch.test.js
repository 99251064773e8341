import { launchApp } from './support/app';
import { withServer } from './support/server';

const server = withServer();

test('the very first launch shows the park, its hours and its news with no network', async () => {
  const park = await server.visitor.get('/park');
  const [news] = require('../src/device/parkBundle').snapshotOf('news');
  server.setOffline(true);
  const { screen, press } = await launchApp();
  expect(await screen.findByRole('heading', { name: park.name })).toBeTruthy();
  expect(await screen.findByText(/You are offline/)).toBeTruthy();
  expect(await screen.findByText(news.title)).toBeTruthy();

  await press(/^Hours & Schedule/);
  expect(await screen.findAllByRole('radio')).toHaveLength(30);
});

test("a place's pictures come from the app, and a newer one from the server", async () => {
  const { pictureSource, snapshotOf } = require('../src/device/parkBundle');
  const [photo] = snapshotOf('places')[0].photos;
  expect(pictureSource(photo).uri).not.toContain(server.url);
  expect(pictureSource('/park/photos/new.webp').uri).toBe(`${server.url}/park/photos/new.webp`);
});
