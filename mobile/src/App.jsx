import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationHost } from './components/ConfirmationHost';
import { NotificationUpkeep } from './components/notifications/NotificationUpkeep';
import { CheckoutHost } from './components/shop/CheckoutHost';
import { TicketUpkeep } from './components/tickets/TicketUpkeep';
import { ToastHost } from './components/ToastHost';
import { useAppUpkeep } from './hooks/useAppUpkeep';
import { Navigation } from './navigation/Navigation';
import { colors, size } from './theme';

export default function App() {
  useAppUpkeep();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.window}>
      <View role="main" style={styles.phone}>
        <StatusBar style="dark" />
        <Navigation>
          <TicketUpkeep />
          <CheckoutHost />
          <NotificationUpkeep />
        </Navigation>
        <ConfirmationHost />
        <ToastHost />
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', backgroundColor: colors.navyDeep },
  phone: {
    flex: 1,
    width: '100%',
    maxWidth: size.phone,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
