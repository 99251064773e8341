import { mdiArrowDown, mdiArrowUp, mdiCheck, mdiTrashCanOutline, mdiWalk } from '@mdi/js';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { approachText, problemText, stayText } from '../../utils/stopText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Column } from '../Column';
import { PlaceThumbnail } from '../guide/PlaceThumbnail';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** `place` is missing once it has left the guide. `onUp` and `onDown` are missing at the ends. */
export function StopCard({ stop, place, locked, onOpen, onToggle, onUp, onDown, onRemove }) {
  const { name, done, plannedAt } = stop;
  const ahead = Boolean(plannedAt) && !done;
  const approach = ahead ? approachText(stop) : '';
  const control = (label, icon, onPress) => (
    <IconButton label={label} icon={icon} disabled={locked || !onPress} onPress={onPress} />
  );

  return (
    <Column gap="sm" testID="stop">
      {approach !== '' && (
        <Row gap="xs" style={styles.approach}>
          <Icon path={mdiWalk} size={18} color="muted" />
          <Text variant="small" color="muted" style={styles.words}>
            {approach}
          </Text>
        </Row>
      )}
      <Card look={done ? 'cream' : 'plain'} style={styles.card}>
        <Touchable onPress={onOpen}>
          <Row>
            {place && <PlaceThumbnail place={place} iconSize={28} style={styles.picture} />}
            <Column grow>
              <Row wrap gap="sm">
                <Text variant="title" color={ahead ? 'navy' : 'muted'} testID="stop-time">
                  {done ? 'Done' : (plannedAt ?? 'No time')}
                </Text>
                {Boolean(stop.mealAt) && <Badge text="Meal" tone="green" />}
                {place?.type === 'show' && <Badge text="Show" tone="violet" />}
              </Row>
              <Text variant="strong" color={done ? 'muted' : 'ink'} testID="stop-name">
                {name}
              </Text>
              {ahead && (
                <Text variant="small" color="muted">
                  {stayText(stop, place?.type === 'show')}
                </Text>
              )}
            </Column>
          </Row>
        </Touchable>
        {Boolean(stop.problem) && <Notice tone="gold" text={problemText(stop)} />}
        <Row wrap spread gap="xs">
          <Chip
            title={done ? 'Done' : 'Mark done'}
            label={`Mark done: ${name}`}
            icon={done ? mdiCheck : undefined}
            chosen={done}
            disabled={locked}
            onPress={onToggle}
          />
          <Row gap="xs">
            {control(`Move ${name} earlier`, mdiArrowUp, onUp)}
            {control(`Move ${name} later`, mdiArrowDown, onDown)}
            {control(`Remove ${name}`, mdiTrashCanOutline, onRemove)}
          </Row>
        </Row>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  approach: { paddingHorizontal: space.md },
  words: { flex: 1 },
  card: { padding: space.md },
  picture: { width: 64, height: 64 },
});
