import { mdiPencilOutline, mdiShareVariantOutline } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useOffline } from '../../hooks/useOffline';
import { useOpenSignIn, useSignedIn } from '../../hooks/useSignedIn';
import { Button } from '../Button';
import { Row } from '../Row';
import { RenameDialog } from './RenameDialog';
import { ShareDialog } from './ShareDialog';

/** What can be done with a ticket until it is used. Sending needs neither signal nor sign-in. */
export function TicketActions({ ticket, parkName }) {
  const [dialog, setDialog] = useState(null);
  const offline = useOffline();
  const signedIn = useSignedIn();
  const openSignIn = useOpenSignIn();
  const close = () => setDialog(null);
  const look = { small: true, look: 'glass', style: styles.action };

  return (
    <Row wrap>
      <Button
        {...look}
        title="Rename"
        icon={mdiPencilOutline}
        disabled={offline}
        onPress={() => (signedIn ? setDialog('rename') : openSignIn('Sign in to rename a ticket.'))}
      />
      <Button
        {...look}
        title="Send"
        icon={mdiShareVariantOutline}
        onPress={() => setDialog('share')}
      />
      {dialog === 'rename' && <RenameDialog ticket={ticket} onClose={close} />}
      {dialog === 'share' && <ShareDialog ticket={ticket} parkName={parkName} onClose={close} />}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });
