import { mdiAccountCircleOutline } from '@mdi/js';

import { useOpenSignIn } from '../hooks/useSignedIn';
import { useSession } from '../stores/session';
import { StateCard } from './StateCard';

/** `reason` is a whole sentence, such as "Sign in to see your tickets." */
export function SignInPrompt({ reason, title }) {
  const known = useSession((state) => state.known);
  const openSignIn = useOpenSignIn();
  if (!known) return null;
  return (
    <StateCard
      icon={mdiAccountCircleOutline}
      title={title}
      message={reason}
      action={{ title: 'Sign in', onPress: () => openSignIn(reason) }}
    />
  );
}
