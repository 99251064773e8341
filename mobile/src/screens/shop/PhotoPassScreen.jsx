import { mdiCameraOutline } from '@mdi/js';

import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { PassForm } from '../../components/shop/PassForm';
import { StateCard } from '../../components/StateCard';
import { useMedia } from '../../hooks/useMedia';
import { useResource } from '../../hooks/useResource';
import { parkResource } from '../../stores/park';
import { passesResource } from '../../stores/photos';
import { productsResource } from '../../stores/shop';

const TITLE = 'Photo+ Pass';

export default function PhotoPassScreen({ route }) {
  const { media, clock } = useMedia();
  const parkInfo = useResource(parkResource);
  const catalogue = useResource(productsResource);
  const passes = useResource(passesResource).data ?? [];

  const missing = [catalogue, parkInfo].find(({ data }) => !data);
  const status = <ResourceStatus of={missing ?? catalogue} what="the Photo+ Pass" />;
  if (missing) return <Screen title={TITLE}>{status}</Screen>;

  const products = catalogue.data.filter(
    ({ kind, validDates }) =>
      kind === 'photoPass' && (media.length > 0 || validDates.at(-1) >= clock.today),
  );
  if (products.length === 0) {
    return (
      <Screen title={TITLE}>
        <StateCard
          icon={mdiCameraOutline}
          title="No passes on sale"
          message="Please ask in the park."
        />
      </Screen>
    );
  }

  return (
    <PassForm
      title={TITLE}
      status={status}
      clock={clock}
      products={products}
      media={media}
      passes={passes}
      wanted={route.params}
    />
  );
}
