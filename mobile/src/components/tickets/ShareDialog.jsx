import { mdiDownloadOutline, mdiShareVariantOutline } from '@mdi/js';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fileFromBase64, saveFile, shareFile } from '../../device/files';
import { useAction } from '../../hooks/useAction';
import { colors, radius } from '../../theme';
import { toastDone } from '../../utils/toast';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { PICTURE, TicketPicture } from './TicketPicture';

const WORDING = {
  send: {
    verb: 'Send',
    icon: mdiShareVariantOutline,
    advice: 'send it only to someone in your party',
  },
  save: { verb: 'Save', icon: mdiDownloadOutline, advice: 'keep it where only you can see it' },
};

/** Hands a ticket's picture to the share sheet, to `send`, or copies it to a folder, to `save`. */
export function ShareDialog({ ticket, parkName, purpose = 'send', onClose }) {
  const { verb, icon, advice } = WORDING[purpose];
  const picture = useRef(null);
  const [failure, setFailure] = useState();
  const [send, busy] = useAction(async () => {
    const base64 = await new Promise((resolve) => picture.current.toDataURL(resolve, PICTURE));
    const about = {
      fileName: `ticket-${ticket.shortCode}.png`,
      title: `Ticket for ${ticket.holderName}`,
      contentType: 'image/png',
    };
    const file = fileFromBase64(base64, about);
    if (purpose === 'send') {
      await shareFile(file, about);
    } else {
      // A share sheet need not offer to save, and never says whether it did.
      const folder = await saveFile(file);
      if (folder === null) return;
      toastDone(`Saved to ${folder}.`);
    }
    onClose();
  }, setFailure);

  return (
    <Dialog title={`${verb} this ticket`} onClose={onClose}>
      <View accessible role="img" aria-label={`The picture to ${purpose}`} style={styles.preview}>
        <TicketPicture ref={picture} ticket={ticket} parkName={parkName} />
      </View>
      <Text color="muted">
        The code admits one person, once. Whoever shows it first gets in, so {advice}.
      </Text>
      {failure && <Notice tone="red" text={`We could not ${purpose} the picture. Try again.`} />}
      <Button title={`${verb} picture`} icon={icon} busy={busy} onPress={send} />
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
