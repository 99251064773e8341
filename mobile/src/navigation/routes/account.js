import { screensIn } from './screensIn';

const formScreen = screensIn(() => import('../../screens/account/formScreens'));

export default {
  Me: { title: 'Me', path: 'me', load: () => import('../../screens/account/MeScreen') },
  EditProfile: { title: 'Edit profile', path: 'profile', load: formScreen('EditProfileScreen') },
  DeleteAccount: {
    title: 'Delete account',
    path: 'delete-account',
    load: formScreen('DeleteAccountScreen'),
  },
  ChangePassword: {
    title: 'Change password',
    path: 'password',
    load: formScreen('ChangePasswordScreen'),
  },
  SignIn: {
    title: 'Sign in',
    path: 'sign-in',
    fullScreen: true,
    load: formScreen('SignInScreen'),
  },
};
