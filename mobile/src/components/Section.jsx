import { useLargeText } from '../hooks/useLargeText';
import { Button } from './Button';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

/** A titled part of a page. `action` is `{title, onPress}`, as in "See all". */
export function Section({ title, overline, action, children }) {
  const stacked = useLargeText();
  const button = action && <Button small look="quiet" {...action} />;
  return (
    <Column gap="md">
      <Row>
        <Column grow>
          {overline && (
            <Text variant="overline" color="orangeInk">
              {overline}
            </Text>
          )}
          <Text variant="title" heading>
            {title}
          </Text>
        </Column>
        {!stacked && button}
      </Row>
      {stacked && button}
      {children}
    </Column>
  );
}
