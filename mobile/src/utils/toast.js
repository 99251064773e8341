import Toast from 'react-native-toast-message';

export const toastError = (error) => Toast.show({ type: 'error', text1: error.message });

export const toastDone = (message) => Toast.show({ type: 'success', text1: message });

/** A notification inside the app. It stays longer than the others, since it comes unasked. */
export const toastNotification = ({ title, body }, onOpen) =>
  Toast.show({
    type: 'notification',
    text1: title,
    text2: body,
    visibilityTime: 12_000,
    onPress: onOpen,
  });
