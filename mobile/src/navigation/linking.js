import { PUSHED_SCREENS, TAB_SCREENS } from './screens';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: ['parkguide://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TAB_SCREENS) }, ...pathsOf(PUSHED_SCREENS) },
  },
};
