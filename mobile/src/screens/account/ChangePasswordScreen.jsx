import { passwordChangeSchema } from '../../../../core/schemas/account';
import { postPasswordChange } from '../../api/account';
import { AccountForm } from '../../components/account/AccountForm';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { currentPassword, newPassword } from '../../config/accountFields';
import { useSignedIn } from '../../hooks/useSignedIn';
import { toastDone } from '../../utils/toast';

const FIELDS = [
  currentPassword('currentPassword', 'Current password'),
  newPassword('newPassword', 'New password'),
];

export default function ChangePasswordScreen() {
  const signedIn = useSignedIn();

  async function send(form) {
    await postPasswordChange(form);
    toastDone('Your password is changed.');
  }

  return (
    <Screen title="Change password">
      {signedIn ? (
        <AccountForm
          schema={passwordChangeSchema}
          fields={FIELDS}
          send={send}
          action="Save new password"
          note="Your other devices will be signed out."
        />
      ) : (
        <SignInPrompt reason="Sign in to change your password." />
      )}
    </Screen>
  );
}
