import Toast from 'react-native-toast-message';

export const toastError = (error) => Toast.show({ type: 'error', text1: error.message });

export const toastDone = (message) => Toast.show({ type: 'success', text1: message });
