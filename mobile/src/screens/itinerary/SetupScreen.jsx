import { mdiCalendarRemoveOutline } from '@mdi/js';
import { StackActions } from '@react-navigation/native';
import { useState } from 'react';

import { CHILD_HEIGHT_RULE } from '../../../../core/heightRule';
import { Button } from '../../components/Button';
import { DateStrip } from '../../components/DateStrip';
import { Questions } from '../../components/itinerary/Questions';
import { Notice } from '../../components/Notice';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StateCard } from '../../components/StateCard';
import { useAction } from '../../hooks/useAction';
import { editItinerary, useItineraries } from '../../hooks/useItineraries';
import { prefsFrom, useItinerarySetup } from '../../hooks/useItinerarySetup';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOffline } from '../../hooks/useOffline';
import { useOpenSignIn, useSignedIn } from '../../hooks/useSignedIn';
import { confirm } from '../../stores/confirmation';
import { generateItinerary, hasItinerary } from '../../stores/itineraries';
import { shortDate } from '../../utils/dateText';
import { toastError } from '../../utils/toast';

const CLOSED = { text: 'Closed', disabled: true };

const mayReplace = (date) =>
  confirm({
    title: 'Replace your itinerary?',
    message: `You already have one for ${shortDate(date)}. Its stops and your changes will go.`,
    yes: 'Replace it',
    no: 'Keep it',
    destructive: true,
  });

/** The route's `date` is a plan to start from, and `add` a place that the new one must include. */
export default function SetupScreen({ route: { params } }) {
  const { plans, today } = useItineraries();
  const form = useItinerarySetup(plans.find((plan) => plan.date === params?.date));
  const { status, day, answers } = form;
  const date = day?.date;
  const signedIn = useSignedIn();
  const openSignIn = useOpenSignIn();
  const offline = useOffline();
  const leave = useLeaveGuard(form.answered);
  const [faults, setFaults] = useState({});

  const [generate, busy] = useAction(
    async () => {
      const prefs = prefsFrom(answers);
      setFaults(prefs ? {} : { height: CHILD_HEIGHT_RULE });
      if (!prefs) return;
      if (!signedIn) return openSignIn('Sign in to make your itinerary and keep it.');
      if ((await hasItinerary(date)) && !(await mayReplace(date))) return;
      const plan = await generateItinerary(date, prefs);
      if (params?.add && !plan.stops.some(({ placeId }) => placeId === params.add)) {
        await editItinerary(plan, { add: params.add }).catch(toastError);
      }
      leave(StackActions.popTo('Itinerary', { date }));
    },
    ({ message }) => setFaults({ refusal: message }),
  );

  function change(changes) {
    setFaults({});
    form.change(changes);
  }

  return (
    <Screen
      title="Plan your day"
      subtitle="Rides, shows and a meal, with times"
      footer={
        day && (
          <>
            {faults.refusal && <Notice tone="red" text={faults.refusal} />}
            <Button title="Generate" busy={busy} disabled={offline} onPress={generate} />
          </>
        )
      }
    >
      <ResourceStatus of={status} what="opening hours" />
      {day && (
        <>
          <Section title="Which day?">
            <DateStrip
              days={form.days}
              value={date}
              today={today}
              noteFor={(other) => (form.isOpen(other) ? undefined : CLOSED)}
              onChange={(picked) => change({ date: picked })}
            />
          </Section>
          <Questions
            answers={answers}
            arrivals={form.arrivals}
            heightError={faults.height}
            onChange={change}
          />
        </>
      )}
      {!day && status.data && (
        <StateCard
          icon={mdiCalendarRemoveOutline}
          message="The park is closed for the coming days, so there is nothing to plan yet."
          action={{ title: 'Check again', onPress: status.refresh }}
        />
      )}
    </Screen>
  );
}
