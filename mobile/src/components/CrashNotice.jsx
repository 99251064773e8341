import { mdiAlertCircleOutline, mdiTicketConfirmationOutline } from '@mdi/js';
import { useRoute } from '@react-navigation/native';

import { useOpenTab } from '../hooks/useOpenTab';
import { Button } from './Button';
import { Screen } from './Screen';
import { StateCard } from './StateCard';

/** Takes the place of a screen that crashed. A full-screen one has no tab bar to leave by. */
export function CrashNotice({ title, onRetry }) {
  const openTab = useOpenTab();
  const isTickets = useRoute().name === 'Tickets';
  return (
    <Screen title={title}>
      <StateCard
        icon={mdiAlertCircleOutline}
        tone="red"
        title="This page stopped working"
        message="Your tickets and bookings are safe."
        action={{ title: 'Retry', onPress: onRetry }}
      />
      {!isTickets && (
        <Button
          title="Show my tickets"
          look="navy"
          icon={mdiTicketConfirmationOutline}
          onPress={() => openTab('Tickets')}
        />
      )}
    </Screen>
  );
}
