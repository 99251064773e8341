import { signInSchema } from '../../../../core/schemas/account';
import { postSignIn } from '../../api/account';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useServerForm } from '../../hooks/useServerForm';
import { beginSession } from '../../stores/session';

export default function SignInScreen({ navigation, route }) {
  const { control, setFocus, submit, busy, refusal } = useServerForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    async send(credentials) {
      await beginSession(await postSignIn(credentials));
      navigation.goBack();
    },
  });

  return (
    <Screen title="Sign in">
      <Card>
        {route.params?.reason && <Notice text={route.params.reason} />}
        <FormField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          label="Password"
          secret
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        {refusal && <Notice tone="red" text={refusal} />}
        <Button title="Sign in" busy={busy} onPress={submit} />
      </Card>
    </Screen>
  );
}
