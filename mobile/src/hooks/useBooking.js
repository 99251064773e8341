import { useState } from 'react';

import { bookSlot, slotsResource } from '../stores/queue';
import { useAction } from './useAction';

/** Choosing a slot at one ride and confirming it. `refusal` is why the last try failed. */
export function useBooking({ placeId, partyRequest, onBooked, onStale }) {
  const [slotId, setSlotId] = useState();
  const [refusal, setRefusal] = useState();
  const forgetRefusal = () => setRefusal(undefined);

  function refused({ code, status, message }) {
    if (code === 'slotFull') {
      setRefusal('Slot just filled. Choose another time.');
      setSlotId(undefined);
      slotsResource(placeId).reload();
      return;
    }
    setRefusal(message);
    // The server knows of a change to the guest's tickets, groups or reservations.
    if (status >= 400 && status < 500) onStale();
  }

  const [confirm, busy] = useAction(async () => {
    forgetRefusal();
    onBooked(await bookSlot({ slotId, ...partyRequest }));
  }, refused);

  function choose(id) {
    setSlotId(id);
    forgetRefusal();
  }

  return { slotId, choose, confirm, busy, refusal, forgetRefusal };
}
