import { mdiQrcode } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { hasStarted } from '../../../../core/queue';
import { useAction } from '../../hooks/useAction';
import { useOffline } from '../../hooks/useOffline';
import { useSignedIn } from '../../hooks/useSignedIn';
import { confirm } from '../../stores/confirmation';
import { cancelReservation, reservationsResource } from '../../stores/queue';
import { countdownText } from '../../utils/queueText';
import { toastDone, toastError } from '../../utils/toast';
import { Button } from '../Button';
import { Text } from '../Text';
import { ValueRow } from '../ValueRow';

function refused(error) {
  toastError(error);
  reservationsResource.refresh();
}

/** The countdown of an upcoming reservation: with Cancel before it starts, then the QR codes. */
export function ReturnActions({ reservation, now }) {
  const { id, placeName, start, end, ticketIds, passedTicketIds } = reservation;
  const navigation = useNavigation();
  const offline = useOffline();
  const signedIn = useSignedIn();
  const started = hasStarted(reservation, now);
  const nextToPass = ticketIds.find((ticketId) => !passedTicketIds.includes(ticketId));

  const [cancel, busy] = useAction(async () => {
    const agreed = await confirm({
      title: `Cancel ${placeName}?`,
      message: 'Your places go back to other guests.',
      yes: 'Yes, cancel it',
      no: 'Keep it',
      destructive: true,
    });
    if (!agreed) return;
    await cancelReservation(id);
    toastDone('Reservation cancelled.');
  }, refused);

  return (
    <>
      {passedTicketIds.length > 0 && (
        <ValueRow label="Scanned" value={`${passedTicketIds.length} of ${ticketIds.length}`} />
      )}
      <Text variant="title" color="orangeInk" role="timer">
        {started
          ? `Ride now: ${countdownText(Date.parse(end) - now)} left`
          : `Starts in ${countdownText(Date.parse(start) - now)}`}
      </Text>
      {started ? (
        <Button
          title="Show QR code"
          icon={mdiQrcode}
          onPress={() => navigation.navigate('TicketQr', { id: nextToPass })}
        />
      ) : (
        <Button
          title="Cancel reservation"
          label={`Cancel reservation for ${placeName}`}
          look="danger"
          busy={busy}
          disabled={offline || !signedIn}
          onPress={cancel}
        />
      )}
    </>
  );
}
