import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useNews } from '../../hooks/useNews';
import { colors, radius, size, space } from '../../theme';
import { Column } from '../Column';
import { ResourceStatus } from '../ResourceStatus';
import { SideScroller } from '../SideScroller';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { NewsPicture } from './NewsPicture';

export function NewsBanner() {
  const navigation = useNavigation();
  const { status, items } = useNews();
  const full = Math.min(useWindowDimensions().width, size.phone) - 2 * space.gutter;
  // The edge of the next item shows that there are more.
  const width = items.length > 1 ? full - space.xxl : full;
  if (items.length === 0) return <ResourceStatus of={status} what="the news" />;

  return (
    <SideScroller
      role="group"
      aria-label="News"
      gap="md"
      snapToInterval={width + space.md}
      decelerationRate="fast"
    >
      {items.map((item) => (
        <Touchable
          key={item.id}
          onPress={() => navigation.navigate('News', { id: item.id })}
          style={[styles.slide, { width }]}
        >
          <NewsPicture item={item} style={styles.picture} />
          <Column style={styles.words}>
            <Text variant="title" numberOfLines={2}>
              {item.title}
            </Text>
            <Text variant="small" color="muted">
              {item.dates}
            </Text>
          </Column>
        </Touchable>
      ))}
    </SideScroller>
  );
}

const styles = StyleSheet.create({
  slide: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.card },
  picture: { height: 170 },
  words: { padding: space.lg },
});
