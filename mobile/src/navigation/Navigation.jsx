import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  StackActions,
  useIsFocused,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { enableScreens, screensEnabled } from 'react-native-screens';

import { TabBarShown } from '../hooks/useBottomSpace';
import { colors } from '../theme';
import { linking } from './linking';
import { ROUTES } from './routes';
import { PUSHED_SCREENS, TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

// On the web this takes hidden tabs out of the page, so that the keyboard cannot reach them.
if (!screensEnabled()) enableScreens();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.orange },
};

const screensOf = (Navigator, screens) =>
  screens.map(({ name, title, screen }) => (
    <Navigator.Screen key={name} name={name} component={screen} options={{ title }} />
  ));

const showsTabBar = (route) => !ROUTES[route.name]?.fullScreen;

const screenLayout = ({ route, children }) => (
  <TabBarShown value={showsTabBar(route)}>{children}</TabBarShown>
);

/** The bar floats over the whole stack, so it stays in reach from pushed screens too. */
const stackLayout = ({ state, navigation, children }) => (
  <>
    {children}
    {showsTabBar(state.routes[state.index]) && (
      <TabBar
        active={getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Home'}
        onSelect={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
      />
    )}
  </>
);

function Tabs() {
  // A link opens its screen on top of the tabs, which would only delay it.
  const focused = useIsFocused();
  const [seen, setSeen] = useState(false);
  if (focused && !seen) setSeen(true);
  if (!seen) return null;
  return (
    <Tab.Navigator
      initialRouteName="Home"
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
    >
      {screensOf(Tab, TAB_SCREENS)}
    </Tab.Navigator>
  );
}

export function Navigation({ children }) {
  return (
    <NavigationContainer linking={linking} theme={THEME}>
      <Stack.Navigator
        layout={stackLayout}
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {screensOf(Stack, PUSHED_SCREENS)}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
