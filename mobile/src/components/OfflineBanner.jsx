import { mdiWifiOff } from '@mdi/js';

import { useOffline } from '../hooks/useOffline';
import { checkConnection } from '../stores/connection';
import { Notice } from './Notice';

export function OfflineBanner({ style }) {
  if (!useOffline()) return null;
  return (
    <Notice
      tone="gold"
      icon={mdiWifiOff}
      text="You are offline. Showing what is saved."
      action={{ title: 'Retry', label: 'Retry the connection', onPress: checkConnection }}
      style={style}
    />
  );
}
