import { mdiChevronRight } from '@mdi/js';
import { StyleSheet } from 'react-native';

import { useLargeText } from '../hooks/useLargeText';
import { space } from '../theme';
import { Column } from './Column';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A line in a card that leads somewhere. `trailing` takes the place of the arrow. */
export function MenuRow({ icon, tone, title, detail, trailing, onPress, ...props }) {
  const largeText = useLargeText();
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...props}>
      {icon && !largeText && <IconTile icon={icon} tone={tone} />}
      <Column grow>
        <Text variant="strong">{title}</Text>
        {Boolean(detail) && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {trailing ?? <Icon path={mdiChevronRight} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
