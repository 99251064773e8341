import { mdiShareVariantOutline } from '@mdi/js';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sharePicture } from '../../device/sharePicture';
import { useAction } from '../../hooks/useAction';
import { colors, radius } from '../../theme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { PICTURE, TicketPicture } from './TicketPicture';

export function ShareDialog({ ticket, parkName, onClose }) {
  const picture = useRef(null);
  const [failure, setFailure] = useState();
  const [send, busy] = useAction(async () => {
    const base64 = await new Promise((resolve) => picture.current.toDataURL(resolve, PICTURE));
    await sharePicture({
      base64,
      fileName: `ticket-${ticket.shortCode}.png`,
      title: `Ticket for ${ticket.holderName}`,
    });
    onClose();
  }, setFailure);

  return (
    <Dialog title="Send this ticket" onClose={onClose}>
      <View accessible role="img" aria-label="The picture to send" style={styles.preview}>
        <TicketPicture ref={picture} ticket={ticket} parkName={parkName} />
      </View>
      <Text color="muted">
        The code admits one person, once. Whoever shows it first gets in, so send it only to someone
        in your party.
      </Text>
      {failure && <Notice tone="red" text="We could not send the picture. Try again." />}
      <Button title="Send picture" icon={mdiShareVariantOutline} busy={busy} onPress={send} />
      <Button title="Cancel" look="quiet" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
});
