import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { confirm } from '../stores/confirmation';

/**
 * Asks before leaving a form with `unsaved` changes. Returns `leave()`, which does not ask: it goes
 * back, or wherever a navigation action says.
 */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const [exit, setExit] = useState(null);

  usePreventRemove(unsaved && !exit, async ({ data }) => {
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
    if (exit && navigation.isFocused()) navigation.dispatch(exit);
  }, [exit, navigation]);

  return (action) => setExit(action ?? CommonActions.goBack());
}
