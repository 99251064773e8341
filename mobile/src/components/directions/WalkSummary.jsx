import { mdiFlagCheckered, mdiMapMarkerDistance, mdiStairs, mdiWalk } from '@mdi/js';

import { distanceM } from '../../../../core/geo';
import { walkLeft } from '../../../../core/walking';
import { useOffline } from '../../hooks/useOffline';
import { straightLineText, walkText } from '../../utils/walkText';
import { Column } from '../Column';
import { IconTile } from '../IconTile';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Text } from '../Text';

function headlineOf(found, position, straightLine) {
  if (!found) return { icon: mdiWalk, text: 'Finding a route…' };
  if (!found.walk) return { icon: mdiMapMarkerDistance, text: straightLine };
  const left = walkLeft(found.walk, position);
  if (left.arrived) return { icon: mdiFlagCheckered, text: 'You have arrived', tone: 'green' };
  return { icon: mdiWalk, text: walkText(left.distanceM) };
}

function Caution({ found: { walk, stepsOnly, unreachable }, retry }) {
  const offline = useOffline();
  if (stepsOnly) {
    return (
      <Notice
        tone="gold"
        icon={mdiStairs}
        text="There is no step-free way there. Turn Step-free off to see the way with steps."
      />
    );
  }
  if (walk) return walk.hasSteps && <Notice icon={mdiStairs} text="This route has steps." />;
  if (!unreachable) {
    return <Notice tone="gold" text="We found no path from here. Try another starting place." />;
  }
  const text = offline ? 'We need a signal to find this route.' : 'We could not load the route.';
  return <Notice tone="red" text={text} action={{ title: 'Retry', onPress: retry }} />;
}

/** How far is left to go, and anything that the guest should know of the way. */
export function WalkSummary({ found, busy, retry, start, to }) {
  const straightLine = straightLineText(distanceM(start.place ?? start.position, to));
  const { icon, text, tone = 'orange' } = headlineOf(found, start.position, straightLine);
  return (
    <>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Column grow>
          <Text variant="title">{text}</Text>
          <Text variant="small" color="muted" aria-live="polite">
            {found && busy ? 'Finding a new route…' : `From ${start.name}`}
          </Text>
          {found?.unreachable && found.walk && (
            <Text variant="small" color="muted">
              {straightLine}
            </Text>
          )}
        </Column>
      </Row>
      {found && <Caution found={found} retry={retry} />}
    </>
  );
}
