import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { renameHolder } from '../../stores/tickets';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Field } from '../Field';

const UNSAVED = { message: 'Save this name, or choose Cancel to drop it.' };

/** The server checks the name, which keeps the form libraries out of the app's first load. */
export function RenameDialog({ ticket, onClose }) {
  const [name, setName] = useState(ticket.holderName);
  const [refusal, setRefusal] = useState();
  const [save, busy] = useAction(async () => {
    await renameHolder(ticket.id, name);
    onClose();
  }, setRefusal);

  const goBack = () => (name === ticket.holderName ? onClose() : setRefusal(UNSAVED));

  return (
    <Dialog hasField title="Who is this ticket for?" onClose={goBack}>
      <Field
        label="Name on the ticket"
        hint="The code stays the same."
        value={name}
        onChangeText={setName}
        error={refusal?.message}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => name.trim() && save()}
      />
      <Button title="Save name" busy={busy} disabled={!name.trim()} onPress={save} />
      <Button title="Cancel" look="quiet" onPress={onClose} />
    </Dialog>
  );
}
