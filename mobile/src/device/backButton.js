import { BackHandler } from 'react-native';

/** Gives Android's back button to `onPress`, ahead of navigation, until the result is called. */
export function takeBackButton(onPress) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
