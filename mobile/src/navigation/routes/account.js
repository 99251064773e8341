export default {
  Me: { title: 'Me', path: 'me', load: () => import('../../screens/account/MeScreen') },
  SignIn: {
    title: 'Sign in',
    path: 'sign-in',
    fullScreen: true,
    load: () => import('../../screens/account/SignInScreen'),
  },
};
