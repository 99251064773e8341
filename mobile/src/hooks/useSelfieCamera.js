import { useEffect, useState } from 'react';

import { isCameraAllowed, takeSelfie } from '../device/camera';
import { registerSelfie, selfieResource } from '../stores/photos';
import { toastDone } from '../utils/toast';
import { useAction } from './useAction';
import { useIsActive } from './useIsActive';

const NO_CAMERA = 'We could not open the camera. Try again.';

/** Takes a selfie and uploads it. After a lost upload, `setback.retry` sends the same one again. */
export function useSelfieCamera(consentVersion) {
  const active = useIsActive();
  const [denied, setDenied] = useState(false);
  const [failure, setFailure] = useState(null);

  // The guest may be coming back from the settings.
  useEffect(() => {
    if (!active || !denied) return;
    isCameraAllowed().then(
      (allowed) => setDenied(!allowed),
      () => {},
    );
  }, [active, denied]);

  function explain(error, image) {
    const refused = error.status >= 400 && error.status < 500;
    // The consent text may have changed since it was read.
    if (refused) selfieResource.reload();
    setFailure({ text: error.message, image: refused ? null : image });
  }

  const [send, busy] = useAction(
    async (kept) => {
      setFailure(null);
      const taken = kept ? { image: kept } : await takeSelfie();
      setDenied(Boolean(taken.denied));
      if (!taken.image) return;
      await registerSelfie(taken.image, consentVersion).then(
        () => toastDone('Your selfie is saved.'),
        (error) => explain(error, taken.image),
      );
    },
    () => setFailure({ text: NO_CAMERA }),
  );

  const setback = failure && {
    text: failure.text,
    retry: failure.image && (() => send(failure.image)),
  };
  return { take: () => send(), busy, denied, setback };
}
