import { StackActions, useNavigation } from '@react-navigation/native';

/** Gives `openTab(name, params)`, which closes any pushed screens on the way. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (screen, params) => navigation.dispatch(StackActions.popTo('Tabs', { screen, params }));
}
