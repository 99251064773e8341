import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { dateText } from '../../utils/dateText';
import { GRID_COLUMNS, gridRows } from '../../utils/mediaGrid';
import { keptBadge } from '../../utils/mediaText';
import { Badge } from '../Badge';
import { Column } from '../Column';
import { Row } from '../Row';
import { ScreenList } from '../ScreenList';
import { Text } from '../Text';
import { MediaTile } from './MediaTile';

const COLUMNS = Array.from({ length: GRID_COLUMNS }, (_, index) => index);

function DayHeading({ day, now }) {
  return (
    <Row spread wrap gap="sm" style={styles.day}>
      <Text variant="title" heading>
        {dateText(day.date, 'EEE d MMMM')}
      </Text>
      <Badge {...keptBadge(day.expiresAt, now)} />
    </Row>
  );
}

function Tiles({ items, parkTime }) {
  const navigation = useNavigation();
  // Keyed by column, so that the list can reuse a row's views for other pictures.
  const cell = (item, column) =>
    item ? (
      <MediaTile
        key={column}
        item={item}
        time={parkTime.local(item.capturedAt).time}
        onPress={() => navigation.navigate('MediaViewer', { id: item.id })}
      />
    ) : (
      <Column key={column} grow />
    );
  return <Row style={styles.tiles}>{COLUMNS.map((column) => cell(items[column], column))}</Row>;
}

/** The other props are the ScreenList's. */
export function MediaGrid({ media, parkTime, now, ...list }) {
  return (
    <ScreenList
      data={gridRows(media)}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === 'day' ? (
          <DayHeading day={row} now={now} />
        ) : (
          <Tiles items={row.items} parkTime={parkTime} />
        )
      }
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: space.xs },
  tiles: { alignItems: 'flex-start' },
});
