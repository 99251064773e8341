const PROBLEMS = {
  afterClosing: 'Does not fit before the park closes',
  outsideHours: 'Would be shut before you finish there',
  noShow: 'No performance is listed from this point in your day',
  closed: 'Closed at the moment',
  delayed: 'Delayed at the moment',
  vqOnly: 'Virtual queue only at the moment',
  retired: 'Has closed for good',
  height: 'Your child may not meet its height limit',
};

export const problemText = ({ problem }) => PROBLEMS[problem] ?? 'Needs another look';

// Less than this is slack rather than time to do something else.
const FREE_TIME_MIN = 10;

const spanText = (minutes) =>
  minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;

/** What comes before a timed stop: "4 min walk · 20 min free". */
export const approachText = ({ walkMin, walkEstimated, freeMin }) =>
  [
    walkMin > 0 && `${walkEstimated ? 'About ' : ''}${walkMin} min walk`,
    freeMin >= FREE_TIME_MIN && `${spanText(freeMin)} free`,
  ]
    .filter(Boolean)
    .join(' · ');

/** "Typical wait 20 min · Takes 4 min". A show's wait comes before its time, not after. */
export function stayText({ waitMin, typicalWait, durationMin }, isShow) {
  const typical = typicalWait ? 'Typical wait' : 'Wait';
  const wait = `${typical} ${waitMin} min${isShow ? ' before it starts' : ''}`;
  return `${wait} · Takes ${durationMin} min`;
}
