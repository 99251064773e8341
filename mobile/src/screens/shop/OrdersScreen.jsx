import { mdiReceiptTextOutline } from '@mdi/js';

import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { OrderRow } from '../../components/shop/OrderRow';
import { SignInPrompt } from '../../components/SignInPrompt';
import { StateCard } from '../../components/StateCard';
import { useResource } from '../../hooks/useResource';
import { useSignedIn } from '../../hooks/useSignedIn';
import { ordersResource } from '../../stores/shop';

export default function OrdersScreen({ navigation }) {
  const signedIn = useSignedIn();
  const orders = useResource(ordersResource);

  const header = signedIn ? (
    <ResourceStatus of={orders} what="your orders" />
  ) : (
    <SignInPrompt reason="Sign in to see your orders." />
  );
  const empty = signedIn && orders.data && (
    <StateCard
      icon={mdiReceiptTextOutline}
      title="No orders yet"
      message="Your receipts will be here."
      action={{ title: 'Buy tickets', onPress: () => navigation.navigate('Shop') }}
    />
  );

  return (
    <Screen title="Orders" scroll={false}>
      <ScreenList
        data={orders.data ?? []}
        header={header}
        empty={empty}
        onRefresh={orders.refresh}
        renderItem={({ item }) => (
          <OrderRow order={item} onPress={() => navigation.navigate('Order', { id: item.id })} />
        )}
      />
    </Screen>
  );
}
