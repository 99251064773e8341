import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, space } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Stands in for content that is loading (no icon), empty or failed. `action` is a Button's props. */
export function StateCard({ icon, tone = 'orange', title, message, action }) {
  return (
    <Card style={styles.card}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={56} />
      ) : (
        <ActivityIndicator size="large" color={colors.navy} aria-label="Loading" />
      )}
      {title && (
        <Text variant="title" center heading>
          {title}
        </Text>
      )}
      <Text color="muted" center>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.gutter },
  action: { alignSelf: 'stretch' },
});
