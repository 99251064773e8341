import { mdiClockOutline, mdiFerrisWheel } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useOpenTab } from '../../hooks/useOpenTab';
import { useParkClock } from '../../hooks/useParkClock';
import { useSession } from '../../stores/session';
import { colors, radius, space } from '../../theme';
import { hoursText, shortDate } from '../../utils/dateText';
import { openingText } from '../../utils/openingText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Column } from '../Column';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';

/** The park's name, today's hours, and whether it is open now. */
export function Welcome() {
  const clock = useParkClock();
  const { park, parkTime, today, now } = clock;
  const name = useSession((state) => state.user?.displayName);
  const day = parkTime?.dayOn(today);
  return (
    <Column gap="lg" style={styles.panel}>
      <Row>
        <IconTile icon={mdiFerrisWheel} tone="orange" size={52} />
        <Column grow>
          <Text variant="overline" color="orangeOnNavy" numberOfLines={1}>
            {name ? `Hello, ${name.split(' ')[0]}` : 'Welcome to'}
          </Text>
          <Text variant="title" color="onNavy" heading>
            {park?.name ?? 'The park'}
          </Text>
        </Column>
      </Row>
      {day && (
        <Column gap="xs">
          <Text variant="label" color="onNavyMuted">
            Today, {shortDate(today)}
          </Text>
          <Row wrap spread gap="sm">
            <Text variant="display" color="onNavy">
              {hoursText(day)}
            </Text>
            <Badge
              text={openingText(clock)}
              icon={mdiClockOutline}
              tone={parkTime.isOpen(now) ? 'green' : 'gold'}
            />
          </Row>
        </Column>
      )}
    </Column>
  );
}

export function MainActions() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return (
    <Row wrap gap="sm">
      <Button
        title="Buy tickets"
        style={styles.action}
        onPress={() => navigation.navigate('Shop')}
      />
      <Button
        title="Park map"
        look="secondary"
        style={styles.action}
        onPress={() => openTab('Map')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.glassEdge,
  },
  action: { flexGrow: 1, flexBasis: 128 },
});
