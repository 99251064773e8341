import { mdiClockOutline } from '@mdi/js';

import { Badge } from '../Badge';

const SHORT_WAIT_MIN = 20;
const LONG_WAIT_MIN = 45;
const STATUS_TONES = {
  open: 'green',
  closed: 'red',
  delayed: 'gold',
  vqOnly: 'violet',
  unknown: 'neutral',
};

function toneOf({ status, minutes, stale }) {
  if (stale) return 'neutral';
  if (minutes === null || minutes <= SHORT_WAIT_MIN) return STATUS_TONES[status];
  return minutes < LONG_WAIT_MIN ? 'gold' : 'orange';
}

/** `wait` comes from `waitOf(place)`. */
export function WaitBadge({ wait, style }) {
  const icon = wait.minutes === null ? undefined : mdiClockOutline;
  return <Badge text={wait.label} icon={icon} tone={toneOf(wait)} style={style} />;
}
