import { useEffect } from 'react';

import { useInForeground } from '../../hooks/useIsActive';
import { useOffline } from '../../hooks/useOffline';
import { useSaved } from '../../hooks/useResource';
import { useSignedIn } from '../../hooks/useSignedIn';
import { purchasesResource, settlePurchases } from '../../stores/checkout';
import { wordsFor } from '../../utils/orderText';
import { toastDone } from '../../utils/toast';
import { DemoPaySheet } from './DemoPaySheet';

const RETRY_MS = 5000;

async function settleAndTell() {
  const paid = (await settlePurchases()).find((order) => order.status === 'paid');
  if (paid) toastDone(`Order ${paid.reference} is paid. ${wordsFor(paid).ready}`);
}

/** Settles interrupted purchases from any screen, and hosts the demo's pay sheet. */
export function CheckoutHost() {
  const unsettled = useSaved(purchasesResource)?.some((purchase) => purchase.orderId);
  const signedIn = useSignedIn();
  const offline = useOffline();
  const inForeground = useInForeground();
  const due = unsettled && signedIn && inForeground && !offline;

  useEffect(() => {
    if (!due) return undefined;
    settleAndTell();
    const timer = setInterval(settleAndTell, RETRY_MS);
    return () => clearInterval(timer);
  }, [due]);

  return <DemoPaySheet />;
}
