import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useTextScale } from '../device/textSize';
import { colors, MAX_TEXT_SCALE, radius, space } from '../theme';
import { dateText, hoursText, longDate } from '../utils/dateText';
import { SideScroller } from './SideScroller';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TILE_WIDTH = 88;

/**
 * ParkDays side by side, each with its hours. `noteFor(day)` may return `{text, disabled}` to say
 * something else, such as "Sold out".
 */
export function DateStrip({ days, value, today, onChange, noteFor }) {
  const scroller = useRef(null);
  const width = TILE_WIDTH * Math.min(MAX_TEXT_SCALE, Math.max(1, useTextScale()));
  const index = days.findIndex((day) => day.date === value);

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, index - 1) * (width + space.sm) });
  }, [index, width]);

  return (
    <SideScroller ref={scroller} role="radiogroup" aria-label="Date">
      {days.map((day) => {
        const chosen = day.date === value;
        const note = noteFor?.(day);
        const detail = note?.text ?? hoursText(day);
        const quiet = chosen ? 'onNavyMuted' : 'muted';
        const warning = chosen ? 'orangeOnNavy' : 'orangeInk';
        return (
          <Touchable
            key={day.date}
            role="radio"
            label={`${longDate(day.date)}, ${detail}`}
            aria-checked={chosen}
            disabled={note?.disabled}
            onPress={() => onChange(day.date)}
            style={[styles.tile, { width }, chosen && styles.chosen]}
          >
            <Text variant="tag" color={quiet}>
              {day.date === today ? 'Today' : dateText(day.date, 'EEE')}
            </Text>
            <Text variant="strong" color={chosen ? 'onNavy' : 'ink'}>
              {dateText(day.date, 'd MMM')}
            </Text>
            <Text
              variant="tag"
              color={note?.text || day.closed ? warning : quiet}
              style={styles.detail}
            >
              {detail}
            </Text>
          </Touchable>
        );
      })}
    </SideScroller>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.navy, borderColor: colors.navy },
  detail: { fontWeight: '500' },
});
