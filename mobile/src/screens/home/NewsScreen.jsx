import { mdiCalendarOutline, mdiCalendarRemoveOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { NewsLink } from '../../components/home/NewsLink';
import { NewsPicture } from '../../components/home/NewsPicture';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { StateCard } from '../../components/StateCard';
import { Text } from '../../components/Text';
import { useNews } from '../../hooks/useNews';
import { useOpenTab } from '../../hooks/useOpenTab';
import { radius } from '../../theme';

export default function NewsScreen({ route }) {
  const openTab = useOpenTab();
  const { status, items } = useNews();
  const item = items.find(({ id }) => id === route.params?.id);

  if (!item) {
    // A link can name an item that is newer than the saved list.
    const unsure = status.loading || status.error || !status.data;
    return (
      <Screen title="News">
        {unsure ? (
          <ResourceStatus of={{ ...status, data: undefined }} what="this news" />
        ) : (
          <StateCard
            icon={mdiCalendarRemoveOutline}
            title="This has ended"
            message="Current events and offers are on Home."
            action={{ title: 'See what is on', onPress: () => openTab('Home') }}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen title="News" onRefresh={status.refresh}>
      <NewsPicture item={item} style={styles.picture} />
      <Card>
        <Text variant="display" heading>
          {item.title}
        </Text>
        <Badge text={item.dates} icon={mdiCalendarOutline} tone="navy" style={styles.dates} />
        <Text color="muted">{item.body}</Text>
      </Card>
      {item.linkTarget && <NewsLink target={item.linkTarget} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { height: 220, borderRadius: radius.card },
  dates: { alignSelf: 'flex-start' },
});
