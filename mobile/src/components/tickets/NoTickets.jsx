import { mdiTicketConfirmationOutline } from '@mdi/js';

import { useSignedIn } from '../../hooks/useSignedIn';
import { ResourceStatus } from '../ResourceStatus';
import { SignInPrompt } from '../SignInPrompt';
import { StateCard } from '../StateCard';

/** Says why there is nothing to show. The other props are the StateCard's, for an empty answer. */
export function NoTickets({ of: tickets, ...empty }) {
  const signedIn = useSignedIn();
  if (!signedIn && tickets.restored) return <SignInPrompt reason="Sign in to see your tickets." />;
  if (!tickets.data) return <ResourceStatus of={tickets} what="your tickets" />;
  return <StateCard icon={mdiTicketConfirmationOutline} {...empty} />;
}
