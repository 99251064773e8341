import { isNewEmail, profileFormSchema } from '../../../../core/schemas/account';
import { AccountForm } from '../../components/account/AccountForm';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { currentPassword, EMAIL } from '../../config/accountFields';
import { useSignedIn } from '../../hooks/useSignedIn';
import { updateProfile, useSession } from '../../stores/session';
import { toastDone } from '../../utils/toast';

const fieldsFor = (user) => [
  {
    name: 'displayName',
    label: 'Name',
    autoComplete: 'name',
    hint: 'Tickets that you already have keep their names.',
  },
  EMAIL,
  {
    ...currentPassword('currentPassword', 'Current password'),
    hint: 'Needed to change your email.',
    shownWhen: ({ email }) => isNewEmail(email, user),
  },
];

export default function EditProfileScreen() {
  const user = useSession((state) => state.user);
  const signedIn = useSignedIn();

  async function send({ displayName, ...address }) {
    await updateProfile({ displayName, ...(isNewEmail(address.email, user) && address) });
    toastDone('Your profile is saved.');
  }

  return (
    <Screen title="Edit profile">
      {signedIn ? (
        <AccountForm
          schema={profileFormSchema(user)}
          fields={fieldsFor(user)}
          startWith={user}
          send={send}
          action="Save profile"
        />
      ) : (
        <SignInPrompt reason="Sign in to edit your profile." />
      )}
    </Screen>
  );
}
