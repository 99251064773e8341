import { AccountMenu } from '../../components/account/AccountMenu';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NotificationSettings } from '../../components/notifications/NotificationSettings';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { Text } from '../../components/Text';
import { ACCOUNT_MENU, VISIT_MENU } from '../../config/accountMenu';
import { useSignedIn } from '../../hooks/useSignedIn';
import { mayDropReceipt } from '../../stores/checkout';
import { confirm } from '../../stores/confirmation';
import { endSession, useSession } from '../../stores/session';

const SIGN_OUT = {
  title: 'Sign out?',
  message: 'Your tickets will be removed from this phone until you sign in again.',
  yes: 'Sign out and remove tickets',
  destructive: true,
};

async function signOut() {
  if (await mayDropReceipt(SIGN_OUT.yes, () => confirm(SIGN_OUT))) await endSession();
}

export default function MeScreen() {
  const user = useSession((state) => state.user);
  const signedIn = useSignedIn();
  return (
    <Screen title="Me">
      {user && (
        <Card look="navy">
          <Text variant="title" color="onNavy">
            {user.displayName}
          </Text>
          <Text color="onNavyMuted">{user.email}</Text>
        </Card>
      )}
      {signedIn && (
        <>
          <AccountMenu rows={VISIT_MENU} />
          <NotificationSettings />
          <AccountMenu rows={ACCOUNT_MENU} />
        </>
      )}
      {!signedIn && <SignInPrompt reason="Sign in to buy tickets and see your orders." />}
      {user && <Button title="Sign out" look="danger" onPress={signOut} />}
    </Screen>
  );
}
