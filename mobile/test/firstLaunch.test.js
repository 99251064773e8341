import { launchApp } from './support/app';
import { withServer } from './support/server';

const server = withServer();

test('the very first launch shows the park with no network', async () => {
  const park = await server.visitor.get('/park');
  server.setOffline(true);
  const { screen } = await launchApp();
  expect(await screen.findByRole('heading', { name: park.name })).toBeTruthy();
  expect(await screen.findByText(/You are offline/)).toBeTruthy();
});
