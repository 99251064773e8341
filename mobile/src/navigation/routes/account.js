export default {
  Me: { title: 'Me', path: 'me', load: () => import('../../screens/account/MeScreen') },
  ChangePassword: {
    title: 'Change password',
    path: 'password',
    load: () => import('../../screens/account/ChangePasswordScreen'),
  },
  SignIn: {
    title: 'Sign in',
    path: 'sign-in',
    fullScreen: true,
    load: () => import('../../screens/account/SignInScreen'),
  },
};
