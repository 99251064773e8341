import { useNavigation } from '@react-navigation/native';

import { useSession } from '../stores/session';

export const useSignedIn = () => useSession((state) => state.token !== null);

/** Gives `openSignIn(reason)`. Sign-in returns to this screen, which keeps its state. */
export function useOpenSignIn() {
  const navigation = useNavigation();
  return (reason) => navigation.navigate('SignIn', { reason });
}
