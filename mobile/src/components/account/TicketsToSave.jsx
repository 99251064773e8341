import { mdiDownloadOutline, mdiTicketConfirmationOutline } from '@mdi/js';
import { useState } from 'react';

import { useSaved } from '../../hooks/useResource';
import { parkResource } from '../../stores/park';
import { longDate } from '../../utils/dateText';
import { Card } from '../Card';
import { FewAtATime } from '../FewAtATime';
import { Icon } from '../Icon';
import { MenuRow } from '../MenuRow';
import { Text } from '../Text';
import { ShareDialog } from '../tickets/ShareDialog';

const TICKETS_AT_A_TIME = 20;

/** Offers each ticket as a picture, for a guest who is about to lose them from the app. */
export function TicketsToSave({ tickets }) {
  const [chosen, setChosen] = useState(null);
  const park = useSaved(parkResource);
  return (
    <Card look="cream">
      <Text variant="title" heading>
        Save your tickets first
      </Text>
      <Text color="muted">
        They are paid for and stay good at the gate, but you will need a picture of each one to get
        in.
      </Text>
      <FewAtATime
        items={tickets}
        count={TICKETS_AT_A_TIME}
        more={`Show more of your ${tickets.length} tickets`}
      >
        {(ticket) => (
          <MenuRow
            key={ticket.id}
            icon={mdiTicketConfirmationOutline}
            title={`Save the ticket for ${ticket.holderName}`}
            detail={`${longDate(ticket.visitDate)}\n${ticket.shortCode}`}
            trailing={<Icon path={mdiDownloadOutline} color="navy" />}
            onPress={() => setChosen(ticket)}
          />
        )}
      </FewAtATime>
      {chosen && (
        <ShareDialog
          purpose="save"
          ticket={chosen}
          parkName={park?.name}
          onClose={() => setChosen(null)}
        />
      )}
    </Card>
  );
}
