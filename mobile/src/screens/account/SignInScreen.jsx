import { useState } from 'react';

import { postPasswordReset, postRegistration, postSignIn } from '../../api/account';
import { AccountForm } from '../../components/account/AccountForm';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SIGN_IN_MODES } from '../../config/signInModes';
import { useSaved } from '../../hooks/useResource';
import { mayDropReceipt } from '../../stores/checkout';
import { parkResource } from '../../stores/park';
import { beginSession, useSession } from '../../stores/session';

const CALLS = { signIn: postSignIn, register: postRegistration, reset: postPasswordReset };

/** Signing in removes what another account left on this phone, so that may need a yes first. */
async function enter(session) {
  const isAnother = session.user.id !== useSession.getState().user?.id;
  if (isAnother && !(await mayDropReceipt('Switch account anyway'))) return false;
  return beginSession(session);
}

export default function SignInScreen({ route }) {
  const [{ mode, email }, setForm] = useState({ mode: 'signIn' });
  const park = useSaved(parkResource);
  const { action, headline, note, schema, fields } = SIGN_IN_MODES[mode];
  const others = Object.entries(SIGN_IN_MODES).filter(([name]) => name !== mode);

  const links = (typed) =>
    others.map(([name, { link }]) => (
      <Button
        key={name}
        title={link}
        look="quiet"
        small
        onPress={() => setForm({ mode: name, email: typed.email })}
      />
    ));

  return (
    <Screen title={action}>
      <Card look="navy">
        <Text variant="overline" color="orangeOnNavy">
          {park?.name}
        </Text>
        <Text variant="display" color="onNavy">
          {headline}
        </Text>
      </Card>
      <AccountForm
        key={mode}
        {...{ action, schema, fields, links }}
        startWith={{ email }}
        send={async (form) => enter(await CALLS[mode](form))}
        note={note ?? route.params?.reason}
      />
    </Screen>
  );
}
