import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, space } from '../../theme';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { TicketPass } from './TicketPass';

// On a short phone the code shrinks, so that all of it shows without scrolling.
const CODE_HEIGHT_SHARE = 0.4;

/** The party's tickets, one at a time, by swipe or by button. */
export function PartyPager({ party, index, onChange, clock }) {
  const window = useWindowDimensions();
  const width = Math.min(window.width, size.phone);
  const codeSize = Math.floor(
    Math.min(width - 2 * space.gutter, window.height * CODE_HEIGHT_SHARE),
  );
  const scroller = useRef(null);
  const swipedTo = useRef(null);
  const align = () => scroller.current?.scrollTo({ x: index * width, animated: false });

  useEffect(() => {
    // A swipe settles by itself, and moving it would pull the page from under the finger.
    if (swipedTo.current !== index) {
      scroller.current?.scrollTo({ x: index * width, animated: false });
    }
    swipedTo.current = null;
  }, [index, width]);

  function followSwipe({ nativeEvent }) {
    const page = Math.round(nativeEvent.contentOffset.x / width);
    if (page === index || !party[page]) return;
    swipedTo.current = page;
    onChange(party[page]);
  }

  const step = (by, label, icon) => (
    <IconButton
      label={label}
      icon={icon}
      tone="glass"
      disabled={!party[index + by]}
      onPress={() => onChange(party[index + by])}
      style={styles.step}
    />
  );

  return (
    <>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={followSwipe}
        onContentSizeChange={align}
        style={styles.pages}
      >
        {party.map((ticket, page) => (
          <View key={ticket.id} aria-hidden={page !== index} style={[styles.page, { width }]}>
            {Math.abs(page - index) <= 1 && (
              <TicketPass
                ticket={ticket}
                clock={clock}
                codeSize={codeSize}
                current={page === index}
              />
            )}
          </View>
        ))}
      </ScrollView>
      {party.length > 1 && (
        <Row spread>
          {step(-1, 'Previous ticket', mdiChevronLeft)}
          <Text variant="strong" color="onNavy" aria-live="polite">
            {index + 1} of {party.length}
          </Text>
          {step(1, 'Next ticket', mdiChevronRight)}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flexGrow: 0, marginHorizontal: -space.gutter },
  page: { flexGrow: 1, paddingHorizontal: space.gutter },
  step: { width: 2 * size.target },
});
