import { mdiTicketOutline } from '@mdi/js';

import { MINUTE_MS } from '../../../../core/dates';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { ShopForm } from '../../components/shop/ShopForm';
import { StateCard } from '../../components/StateCard';
import { useParkClock } from '../../hooks/useParkClock';
import { useResource } from '../../hooks/useResource';
import { parkDaysResource, parkResource } from '../../stores/park';
import { availabilityResource, productsResource } from '../../stores/shop';
import { visitDayNotes } from '../../utils/visitDays';

const TITLE = 'Ticket Shop';

export default function ShopScreen({ route }) {
  const { park, parkTime, now, today } = useParkClock();
  const parkInfo = useResource(parkResource);
  const calendar = useResource(parkDaysResource);
  const catalogue = useResource(productsResource);
  const availability = useResource(availabilityResource, { pollMs: MINUTE_MS }).data ?? [];

  const missing = [catalogue, calendar, parkInfo].find(({ data }) => !data);
  const status = <ResourceStatus of={missing ?? catalogue} what="the shop" />;
  if (missing) return <Screen title={TITLE}>{status}</Screen>;

  const products = catalogue.data.filter(({ kind }) => kind === 'ticket');
  const days = calendar.data.filter(({ date }) => date >= today);
  if (products.length === 0 || days.length === 0) {
    return (
      <Screen title={TITLE}>
        <StateCard
          icon={mdiTicketOutline}
          title="No tickets on sale"
          message="Come back when the park has published its next dates."
        />
      </Screen>
    );
  }

  return (
    <ShopForm
      title={TITLE}
      status={status}
      park={park}
      today={today}
      days={days}
      products={products}
      noteFor={visitDayNotes({ products, availability, parkTime, now })}
      wanted={route.params}
    />
  );
}
