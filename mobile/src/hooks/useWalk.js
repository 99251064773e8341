import { useEffect, useState } from 'react';

import { hasStrayed } from '../../../core/walking';
import { findWalk } from '../stores/walking';

/**
 * The walk to a place from a starting point (see useStartingPoint), asked for again when the guest
 * strays. `found` is `findWalk`'s result; it stays on show while a new line is on its way.
 */
export function useWalk({ place, position }, to, stepFree) {
  const trip = JSON.stringify([place?.id, to.id, stepFree]);
  const from = place ?? position;
  const [question, setQuestion] = useState({ trip, from, to, stepFree });
  const [answer, setAnswer] = useState(null);
  const ask = () => setQuestion({ trip, from, to, stepFree });

  useEffect(() => {
    let current = true;
    findWalk(question.from, question.to, question.stepFree).then((found) => {
      if (current) setAnswer({ question, found });
    });
    return () => {
      current = false;
    };
  }, [question]);

  const busy = answer?.question !== question;
  if (question.trip !== trip) ask();
  else if (!busy && position && position !== question.from) {
    // With no line to follow, moving on from where there was none is worth another try.
    const line = answer.found.walk?.polyline ?? [[question.from.lng, question.from.lat]];
    if (hasStrayed(line, position)) ask();
  }

  return { found: answer?.question.trip === trip ? answer.found : null, busy, retry: ask };
}
