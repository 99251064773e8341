import { useWatch } from 'react-hook-form';

import { useServerForm } from '../../hooks/useServerForm';
import { Button } from '../Button';
import { Card } from '../Card';
import { FormField } from '../FormField';
import { Notice } from '../Notice';

/**
 * A card of `fields` that `schema` checks and `send` submits. Enter moves on, then submits. A field
 * with `shownWhen(values)` appears only while that holds.
 */
export function AccountForm({ schema, fields, startWith, send, action, note, children }) {
  const defaultValues = Object.fromEntries(
    fields.map(({ name }) => [name, startWith?.[name] ?? '']),
  );
  const { control, setFocus, submit, busy, refusal } = useServerForm({
    schema,
    defaultValues,
    send,
  });
  const values = useWatch({ control });
  const shown = fields.filter(({ shownWhen }) => shownWhen?.(values) ?? true);
  return (
    <Card>
      {Boolean(note) && <Notice text={note} />}
      {shown.map(({ shownWhen, ...field }, index) => {
        const next = shown[index + 1];
        return (
          <FormField
            key={field.name}
            control={control}
            enterKeyHint={next ? 'next' : 'go'}
            onSubmitEditing={() => (next ? setFocus(next.name) : submit())}
            {...field}
          />
        );
      })}
      {refusal && <Notice tone="red" text={refusal} />}
      <Button title={action} busy={busy} onPress={submit} />
      {children}
    </Card>
  );
}
