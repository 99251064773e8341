import { launchApp } from './support/app';
import { withServer } from './support/server';

const server = withServer();

test('a place marked as a favourite is still one after an offline start', async () => {
  const [place] = await server.visitor.get('/places');
  const path = `/places/${place.id}`;
  const { screen, press } = await launchApp({ path });
  await screen.findByText(place.description);
  await press('Favourite', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Favourite', checked: true });

  server.setOffline(true);
  const again = await launchApp({ path });
  expect(await again.screen.findByText(place.description)).toBeTruthy();
  await again.screen.findByRole('checkbox', { name: 'Favourite', checked: true });
});
