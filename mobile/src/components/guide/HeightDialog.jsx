import { useState } from 'react';

import { CHILD_HEIGHT_CM, CHILD_HEIGHT_RULE } from '../../../../core/heightRule';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Field } from '../Field';

/** Asks for a child's height. `onDone` gets it in centimetres, or null for any height. */
export function HeightDialog({ value, onDone }) {
  const [text, setText] = useState(String(value ?? ''));
  const [error, setError] = useState(null);

  function apply() {
    const cm = Number(text.replace(',', '.'));
    if (cm >= CHILD_HEIGHT_CM.min && cm <= CHILD_HEIGHT_CM.max) onDone(cm);
    else setError(CHILD_HEIGHT_RULE);
  }

  return (
    <Dialog hasField title="How tall is your child?" onClose={() => onDone(value)}>
      <Field
        label="Height in cm"
        hint="Rides whose limit is not known are left out."
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={apply}
        inputMode="decimal"
        maxLength={5}
        autoFocus
      />
      <Button title="Show what fits" onPress={apply} />
      <Button title="Any height" look="quiet" onPress={() => onDone(null)} />
    </Dialog>
  );
}
