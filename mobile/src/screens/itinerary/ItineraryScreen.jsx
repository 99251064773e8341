import { mdiMapMarkerPath, mdiPlus } from '@mdi/js';

import { Button } from '../../components/Button';
import { ChipChoice } from '../../components/ChipChoice';
import { GuestStatus } from '../../components/GuestStatus';
import { IconButton } from '../../components/IconButton';
import { StopList } from '../../components/itinerary/StopList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StateCard } from '../../components/StateCard';
import { useItineraries } from '../../hooks/useItineraries';
import { useOffline } from '../../hooks/useOffline';
import { useResource } from '../../hooks/useResource';
import { useSignedIn } from '../../hooks/useSignedIn';
import { parkDaysResource, parkResource } from '../../stores/park';
import { shortDate } from '../../utils/dateText';
import { plural } from '../../utils/plural';

function summaryOf({ date, stops }) {
  const done = stops.filter((stop) => stop.done).length;
  return `${shortDate(date)} · ${plural(stops.length, 'stop')}${done > 0 ? `, ${done} done` : ''}`;
}

export default function ItineraryScreen({ navigation, route }) {
  useResource(parkResource);
  useResource(parkDaysResource);
  const { status, plans, today } = useItineraries();
  const signedIn = useSignedIn();
  const locked = useOffline() || !signedIn;
  const plan = plans.find(({ date }) => date === route.params?.date) ?? plans[0];
  const shownDay = plan && { date: plan.date };
  const addStop = () => navigation.navigate('AddStop', shownDay);
  const setUp = () => navigation.navigate('ItinerarySetup', shownDay);

  return (
    <Screen
      title="Itinerary"
      subtitle={plan && summaryOf(plan)}
      onRefresh={status.refresh}
      trailing={
        plan && (
          <IconButton
            label="Add a stop"
            icon={mdiPlus}
            tone="orange"
            disabled={locked}
            onPress={addStop}
          />
        )
      }
    >
      <GuestStatus
        of={status}
        what="your itinerary"
        reason="Sign in to plan your day and keep it on this phone."
      />
      {status.saveFailed && (
        <Notice
          tone="gold"
          text="This phone could not save your itinerary, so it needs a signal to open."
        />
      )}
      {plans.length > 1 && (
        <ChipChoice
          label="Day"
          options={plans.map(({ date }) => ({
            value: date,
            title: date === today ? 'Today' : shortDate(date),
          }))}
          value={plan.date}
          onChange={(date) => navigation.setParams({ date })}
        />
      )}
      {plan && (
        <>
          <StopList plan={plan} locked={locked} />
          <Button title="Add from the guide" icon={mdiPlus} disabled={locked} onPress={addStop} />
          <Button
            title="Plan again, or another day"
            look="secondary"
            disabled={locked}
            onPress={setUp}
          />
        </>
      )}
      {!plan && signedIn && status.data && (
        <StateCard
          icon={mdiMapMarkerPath}
          title="No itinerary yet"
          message="Answer a few questions and we will plan your day."
          action={{ title: 'Start itinerary', onPress: setUp }}
        />
      )}
    </Screen>
  );
}
