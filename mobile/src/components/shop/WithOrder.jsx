import { mdiReceiptTextOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { useResource } from '../../hooks/useResource';
import { useSignedIn } from '../../hooks/useSignedIn';
import { ordersResource } from '../../stores/shop';
import { ResourceStatus } from '../ResourceStatus';
import { SignInPrompt } from '../SignInPrompt';
import { StateCard } from '../StateCard';

const POLL_MS = 30_000;

/** Calls `children(order)` once the order is known, and says what is wrong until then. */
export function WithOrder({ id, children }) {
  const navigation = useNavigation();
  const signedIn = useSignedIn();
  const orders = useResource(ordersResource, { pollMs: POLL_MS });
  const order = orders.data?.find((candidate) => candidate.id === id);

  if (order) return children(order);
  if (!signedIn) return <SignInPrompt reason="Sign in to see this order." />;
  if (!orders.data || orders.loading || orders.error) {
    return <ResourceStatus of={{ ...orders, data: undefined }} what="this order" />;
  }
  return (
    <StateCard
      icon={mdiReceiptTextOutline}
      title="No such order"
      message="It may belong to another account."
      action={{ title: 'See your orders', onPress: () => navigation.replace('Orders') }}
    />
  );
}
