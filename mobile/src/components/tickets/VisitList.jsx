import { useParkClock } from '../../hooks/useParkClock';
import { visitsOf } from '../../utils/visits';
import { FewAtATime } from '../FewAtATime';
import { Section } from '../Section';
import { VisitCard } from './VisitCard';

const VISITS_AT_A_TIME = 5;

const isRefunded = ({ party }) => party.every(({ status }) => status === 'refunded');

export function VisitList({ tickets }) {
  const clock = useParkClock();
  const { upcoming, past } = visitsOf(tickets, clock.today);
  const refundedLast = [
    ...upcoming.filter((visit) => !isRefunded(visit)),
    ...upcoming.filter(isRefunded),
  ];

  return (
    <>
      <FewAtATime items={refundedLast} count={VISITS_AT_A_TIME} more="Show later visits">
        {(visit) => <VisitCard key={visit.date} visit={visit} clock={clock} />}
      </FewAtATime>
      {past.length > 0 && (
        <Section title="Past visits">
          <FewAtATime items={past} count={VISITS_AT_A_TIME} more="Show earlier visits">
            {(visit) => <VisitCard key={visit.date} visit={visit} clock={clock} past />}
          </FewAtATime>
        </Section>
      )}
    </>
  );
}
