import { useState } from 'react';

import { useParkClock } from '../../hooks/useParkClock';
import { visitsOf } from '../../utils/visits';
import { Button } from '../Button';
import { Section } from '../Section';
import { VisitCard } from './VisitCard';

const PAST_VISITS_AT_A_TIME = 5;

export function VisitList({ tickets }) {
  const clock = useParkClock();
  const [pastShown, setPastShown] = useState(PAST_VISITS_AT_A_TIME);
  const { upcoming, past } = visitsOf(tickets, clock.today);

  return (
    <>
      {upcoming.map((visit) => (
        <VisitCard key={visit.date} visit={visit} clock={clock} />
      ))}
      {past.length > 0 && (
        <Section title="Past visits">
          {past.slice(0, pastShown).map((visit) => (
            <VisitCard key={visit.date} visit={visit} clock={clock} past />
          ))}
          {past.length > pastShown && (
            <Button
              title="Show earlier visits"
              look="quiet"
              onPress={() => setPastShown(pastShown + PAST_VISITS_AT_A_TIME)}
            />
          )}
        </Section>
      )}
    </>
  );
}
