import { mdiCalendarRemoveOutline, mdiDramaMasks } from '@mdi/js';
import { useState } from 'react';

import { addDays } from '../../../../core/dates';
import { Card } from '../../components/Card';
import { DateStrip } from '../../components/DateStrip';
import { ShowTimeline } from '../../components/home/ShowTimeline';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StateCard } from '../../components/StateCard';
import { Text } from '../../components/Text';
import { useParkClock } from '../../hooks/useParkClock';
import { useResource } from '../../hooks/useResource';
import { useShows } from '../../hooks/useShows';
import { parkDaysResource, parkResource } from '../../stores/park';
import { hoursText, longDate } from '../../utils/dateText';
import { openingText } from '../../utils/openingText';

const DAYS_SHOWN = 30;

function Shows({ date }) {
  const { status, shows } = useShows(date);
  return (
    <Section title="Show times">
      <ResourceStatus of={status} what="show times" />
      {shows.length > 0 && <ShowTimeline shows={shows} />}
      {shows.length === 0 && status.data && (
        <StateCard
          icon={mdiDramaMasks}
          message="No shows are listed for this day. Try another date."
        />
      )}
    </Section>
  );
}

function DayHours({ day, note }) {
  return (
    <Card look="navy">
      <Text variant="overline" color="orangeOnNavy">
        {longDate(day.date)}
      </Text>
      <Text variant="display" color="onNavy">
        {hoursText(day)}
      </Text>
      <Text color="onNavyMuted">{note}</Text>
    </Card>
  );
}

export default function HoursScreen() {
  const park = useResource(parkResource);
  const calendar = useResource(parkDaysResource);
  const clock = useParkClock();
  const { today } = clock;
  const [picked, setPicked] = useState();
  const status = park.data ? calendar : park;
  const days = (status.data && today ? calendar.data : []).filter(
    ({ date }) => today <= date && date < addDays(today, DAYS_SHOWN),
  );
  const day = days.find(({ date }) => date === picked) ?? days[0];

  function noteOn({ date, closed }) {
    if (date === today) return openingText(clock);
    return closed ? 'The park is shut all day. Pick another date.' : "In the park's local time";
  }

  return (
    <Screen
      title="Hours & Schedule"
      subtitle={`The next ${DAYS_SHOWN} days`}
      onRefresh={status.refresh}
      pinned={day && <DateStrip days={days} value={day.date} today={today} onChange={setPicked} />}
    >
      <ResourceStatus of={status} what="opening hours" />
      {day && <DayHours day={day} note={noteOn(day)} />}
      {day && !day.closed && <Shows date={day.date} />}
      {!day && status.data && (
        <StateCard
          icon={mdiCalendarRemoveOutline}
          message="No hours are listed for the coming days."
          action={{ title: 'Check again', onPress: status.refresh }}
        />
      )}
    </Screen>
  );
}
