import { useState } from 'react';

import { postPasswordReset, postRegistration, postSignIn } from '../../api/account';
import { AccountForm } from '../../components/account/AccountForm';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SIGN_IN_MODES } from '../../config/signInModes';
import { useSaved } from '../../hooks/useResource';
import { parkResource } from '../../stores/park';
import { beginSession } from '../../stores/session';

const CALLS = { signIn: postSignIn, register: postRegistration, reset: postPasswordReset };

export default function SignInScreen({ navigation, route }) {
  const [mode, setMode] = useState('signIn');
  const park = useSaved(parkResource);
  const { action, headline, note, schema, fields } = SIGN_IN_MODES[mode];
  const others = Object.entries(SIGN_IN_MODES).filter(([name]) => name !== mode);

  async function send(form) {
    await beginSession(await CALLS[mode](form));
    if (navigation.isFocused()) navigation.goBack();
  }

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
        {...{ action, schema, fields, send }}
        note={note ?? route.params?.reason}
      >
        {others.map(([name, { link }]) => (
          <Button key={name} title={link} look="quiet" small onPress={() => setMode(name)} />
        ))}
      </AccountForm>
    </Screen>
  );
}
