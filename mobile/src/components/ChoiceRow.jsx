import {
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiRadioboxBlank,
  mdiRadioboxMarked,
  mdiToggleSwitch,
  mdiToggleSwitchOffOutline,
} from '@mdi/js';

import { Icon } from './Icon';
import { MenuRow } from './MenuRow';

const MARKS = {
  checkbox: { on: mdiCheckboxMarked, off: mdiCheckboxBlankOutline, size: 26 },
  radio: { on: mdiRadioboxMarked, off: mdiRadioboxBlank, size: 26 },
  switch: { on: mdiToggleSwitch, off: mdiToggleSwitchOffOutline, size: 44 },
};

/** A whole line that is one `checkbox`, `radio` or `switch`. */
export function ChoiceRow({ role = 'checkbox', chosen, onChange, ...props }) {
  const { on, off, size } = MARKS[role];
  return (
    <MenuRow
      role={role}
      aria-checked={chosen}
      onPress={() => onChange(!chosen)}
      trailing={<Icon path={chosen ? on : off} size={size} color={chosen ? 'navy' : 'control'} />}
      {...props}
    />
  );
}
