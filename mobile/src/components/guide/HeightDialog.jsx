import { useState } from 'react';

import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Field } from '../Field';

const SHORTEST_CM = 50;
const TALLEST_CM = 220;

/** Asks for a child's height. `onDone` gets it in centimetres, or null for any height. */
export function HeightDialog({ value, onDone }) {
  const [text, setText] = useState(String(value ?? ''));
  const [error, setError] = useState(null);

  function apply() {
    const cm = Number(text.replace(',', '.'));
    if (cm >= SHORTEST_CM && cm <= TALLEST_CM) onDone(cm);
    else setError(`Enter a height from ${SHORTEST_CM} to ${TALLEST_CM} cm.`);
  }

  return (
    <Dialog title="How tall is your child?" onClose={() => onDone(value)}>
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
