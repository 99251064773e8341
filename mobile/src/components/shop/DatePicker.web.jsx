import { mdiCalendarMonthOutline } from '@mdi/js';
import { useState } from 'react';

import { colors, radius, size, space } from '../../theme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { longDate } from '../../utils/dateText';

/** The browser's date input, in place of the phone's calendar. */
export function DatePicker({ label, value, min, max, onChange }) {
  const [typed, setTyped] = useState(null);
  const close = () => setTyped(null);

  function choose() {
    onChange(typed);
    close();
  }

  return (
    <>
      <Button
        small
        look="secondary"
        icon={mdiCalendarMonthOutline}
        title={label}
        onPress={() => setTyped(value)}
      />
      {typed !== null && (
        <Dialog title="Choose a date" onClose={close}>
          <Text color="muted">Any day up to {longDate(max)}.</Text>
          <input
            type="date"
            aria-label="Visit date"
            min={min}
            max={max}
            defaultValue={value}
            onChange={({ target }) => setTyped(target.validity.valid ? target.value : '')}
            style={INPUT}
          />
          <Button title="Done" disabled={!typed} onPress={choose} />
          <Button title="Cancel" look="quiet" onPress={close} />
        </Dialog>
      )}
    </>
  );
}

const INPUT = {
  minHeight: size.control,
  padding: `0 ${space.lg}px`,
  border: `1px solid ${colors.control}`,
  borderRadius: radius.lg,
  font: '16px system-ui, sans-serif',
  color: colors.ink,
};
