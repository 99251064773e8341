import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { confirm } from '../stores/confirmation';

/** Asks before leaving a form with `unsaved` changes. Returns `leave()`, which does not ask. */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const [finished, setFinished] = useState(false);

  usePreventRemove(unsaved && !finished, async ({ data }) => {
    const agreed = await confirm({
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      yes: 'Discard',
      no: 'Keep editing',
      destructive: true,
    });
    if (agreed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (finished && navigation.isFocused()) navigation.goBack();
  }, [finished, navigation]);

  return () => setFinished(true);
}
