import { mdiGiftOutline } from '@mdi/js';

import { PassOffer } from '../../components/photos/PassOffer';
import { WithMediaItem } from '../../components/photos/WithMediaItem';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { PrintForm } from '../../components/shop/PrintForm';
import { StateCard } from '../../components/StateCard';
import { useResource } from '../../hooks/useResource';
import { productsResource } from '../../stores/shop';

const TITLE = 'Print Order';

export default function PrintOrderScreen({ route }) {
  const catalogue = useResource(productsResource);
  const gifts = catalogue.data?.filter(({ kind }) => kind === 'print');
  const status = <ResourceStatus of={catalogue} what="the gifts" />;

  function obstacleTo(item) {
    if (!catalogue.data) return status;
    if (item.kind !== 'photo' || gifts.length === 0) {
      const message = 'No gift on sale can be made from this picture.';
      return <StateCard icon={mdiGiftOutline} title="Nothing to print" message={message} />;
    }
    return item.unlocked ? null : <PassOffer products={catalogue.data} date={item.date} />;
  }

  return (
    <WithMediaItem id={route.params.id} title={TITLE}>
      {(item, clock) =>
        obstacleTo(item) ? (
          <Screen title={TITLE}>{obstacleTo(item)}</Screen>
        ) : (
          <PrintForm title={TITLE} status={status} item={item} clock={clock} products={gifts} />
        )
      }
    </WithMediaItem>
  );
}
