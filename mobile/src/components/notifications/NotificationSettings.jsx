import { mdiBellOffOutline, mdiBellOutline, mdiBullhornOutline, mdiTimerOutline } from '@mdi/js';
import { useEffect, useState } from 'react';

import { emitTestNews } from '../../device/localPush';
import { canOpenSettings, openSettings } from '../../device/settings';
import { useAction } from '../../hooks/useAction';
import { useIsActive } from '../../hooks/useIsActive';
import { useOffline } from '../../hooks/useOffline';
import { useSaved } from '../../hooks/useResource';
import {
  askToNotify,
  refreshPermission,
  useNotificationPermission,
} from '../../stores/notificationPermission';
import { parkResource } from '../../stores/park';
import { updateProfile, useSession } from '../../stores/session';
import { Button } from '../Button';
import { Card } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Text } from '../Text';

/** Shows the guest's choice at once, and goes back if the server does not take it. */
function Toggle({ field, title, ...props }) {
  const saved = useSession((state) => Boolean(state.user?.[field]));
  const [wanted, setWanted] = useState(null);
  const [change] = useAction(async (on) => {
    setWanted(on);
    if (on) askToNotify();
    await updateProfile({ [field]: on }).finally(() => setWanted(null));
  });
  return (
    <ChoiceRow
      role="switch"
      label={title}
      title={title}
      chosen={wanted ?? saved}
      onChange={change}
      {...props}
    />
  );
}

function PermissionNote({ wanted }) {
  const status = useNotificationPermission((state) => state.status);
  const active = useIsActive();
  const [showSettings] = useAction(openSettings);

  useEffect(() => {
    if (active) refreshPermission();
  }, [active]);

  if (status === 'unasked' && wanted) {
    return (
      <>
        <Notice icon={mdiBellOutline} text="The app needs your permission to notify you." />
        <Button small look="secondary" title="Allow notifications" onPress={askToNotify} />
      </>
    );
  }
  if (status !== 'denied') return null;
  const where = canOpenSettings ? 'Settings' : "your browser's settings for this site";
  return (
    <>
      <Notice
        tone="gold"
        icon={mdiBellOffOutline}
        text={`Notifications are blocked, so you may miss a return window. Allow them in ${where}.`}
      />
      {canOpenSettings && (
        <Button small look="secondary" title="Open settings" onPress={showSettings} />
      )}
    </>
  );
}

/** The signed-in guest's two choices, and what the system's permission does to them. */
export function NotificationSettings() {
  const user = useSession((state) => state.user);
  const park = useSaved(parkResource);
  const offline = useOffline();
  const [sendTest, sending] = useAction(emitTestNews);

  return (
    <Section title="Notifications">
      <Card>
        <Toggle
          field="notifyVq"
          icon={mdiTimerOutline}
          title="Return windows"
          detail="When it is your turn to ride"
          disabled={offline}
        />
        <Toggle
          field="notifyNews"
          icon={mdiBullhornOutline}
          title="News and offers"
          detail="When an event or offer starts"
          disabled={offline}
        />
        {offline && (
          <Text variant="small" color="muted">
            You can change these when you are back online.
          </Text>
        )}
        <PermissionNote wanted={user?.notifyVq || user?.notifyNews} />
        {park?.demo && user?.notifyNews && (
          <Button
            small
            look="secondary"
            title="Send test news (demo)"
            busy={sending}
            disabled={offline}
            onPress={sendTest}
          />
        )}
      </Card>
    </Section>
  );
}
