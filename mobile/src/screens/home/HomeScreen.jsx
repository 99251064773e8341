import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../../components/Column';
import { ItineraryCard } from '../../components/home/ItineraryCard';
import { NewsBanner } from '../../components/home/NewsBanner';
import { NextShows } from '../../components/home/NextShows';
import { PlanLinks } from '../../components/home/PlanLinks';
import { ShortestWaits } from '../../components/home/ShortestWaits';
import { MainActions, Welcome } from '../../components/home/Welcome';
import { LightStatusBar } from '../../components/LightStatusBar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ResourceStatus } from '../../components/ResourceStatus';
import { SignInPrompt } from '../../components/SignInPrompt';
import { TodayTicket } from '../../components/tickets/TodayTicket';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useResource } from '../../hooks/useResource';
import { useSignedIn } from '../../hooks/useSignedIn';
import { newsResource, placesResource, showTimesResource, waitsResource } from '../../stores/guide';
import { itinerariesResource } from '../../stores/itineraries';
import { parkDaysResource, parkResource } from '../../stores/park';
import { colors, radius, space } from '../../theme';

const SHOWN = [
  parkResource,
  parkDaysResource,
  newsResource,
  placesResource,
  showTimesResource,
  waitsResource,
  itinerariesResource,
];
const refreshAll = () => Promise.all(SHOWN.map((resource) => resource.refresh()));

export default function HomeScreen() {
  const park = useResource(parkResource);
  const days = useResource(parkDaysResource);
  const signedIn = useSignedIn();
  const pull = usePullToRefresh(refreshAll);
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomSpace() + space.xl;

  return (
    <View style={[styles.page, { paddingTop }]}>
      <LightStatusBar />
      <ScrollView
        tabIndex={0}
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl tintColor={colors.onNavy} {...pull} />}
      >
        <Column gap="lg" style={styles.top}>
          <Welcome />
          <OfflineBanner />
          <TodayTicket />
          <ResourceStatus
            of={{ ...(park.data ? days : park), refresh: refreshAll }}
            what="today's hours"
          />
          <MainActions />
          {park.data && <NewsBanner />}
        </Column>
        <Column gap="gutter" style={[styles.sheet, { paddingBottom }]}>
          <ItineraryCard />
          <PlanLinks />
          <ShortestWaits />
          <NextShows />
          {!signedIn && (
            <SignInPrompt reason="Sign in to keep your tickets on this phone, ready at the gate." />
          )}
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.navy },
  content: { flexGrow: 1 },
  top: { padding: space.gutter, paddingTop: space.lg },
  sheet: {
    flexGrow: 1,
    padding: space.gutter,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.page,
  },
});
