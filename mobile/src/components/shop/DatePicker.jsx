import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { mdiCalendarMonthOutline } from '@mdi/js';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { Platform } from 'react-native';

import { colors } from '../../theme';
import { middayOn } from '../../utils/dateText';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

/** A button that opens the phone's own calendar. Dates are `YYYY-MM-DD`. */
export function DatePicker({ label, value, min, max, onChange }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const calendar = {
    mode: 'date',
    value: middayOn(value),
    minimumDate: middayOn(min),
    maximumDate: middayOn(max),
    // The day that the guest saw is the phone's local one: in UTC it can be the day before.
    onValueChange: (event, picked) => onChange(format(picked, 'yyyy-MM-dd')),
  };
  const show = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(calendar) : setOpen(true);

  return (
    <>
      <Button small look="secondary" icon={mdiCalendarMonthOutline} title={label} onPress={show} />
      {open && (
        <Dialog title="Visit date" onClose={close}>
          <DateTimePicker
            {...calendar}
            display="inline"
            themeVariant="light"
            accentColor={colors.navy}
          />
          <Button title="Done" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
