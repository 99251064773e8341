import { useSignedIn } from '../hooks/useSignedIn';
import { ResourceStatus } from './ResourceStatus';
import { SignInPrompt } from './SignInPrompt';

/** The ResourceStatus of something that is the guest's own, or the `reason` to sign in. */
export function GuestStatus({ reason, ...status }) {
  return useSignedIn() ? <ResourceStatus {...status} /> : <SignInPrompt reason={reason} />;
}
