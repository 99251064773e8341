import { mdiAlertCircleOutline, mdiInformationOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';

import { radius, space, tones } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** One tinted sentence, with an optional `action` of `{title, onPress}`. */
export function Notice({ text, tone = 'navy', icon, action, style }) {
  const { fill, edge, ink } = tones[tone];
  const path = icon ?? (tone === 'red' ? mdiAlertCircleOutline : mdiInformationOutline);
  return (
    <Row
      gap="sm"
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: fill, borderColor: edge }, style]}
    >
      <Icon path={path} size={20} color={ink} />
      <Text variant="small" color={ink} style={styles.text}>
        {text}
      </Text>
      {action && <Button small look="quiet" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, borderRadius: radius.md, borderWidth: 1 },
  text: { flex: 1, paddingVertical: space.md },
});
