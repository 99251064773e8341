import { useServerForm } from '../../hooks/useServerForm';
import { Button } from '../Button';
import { Card } from '../Card';
import { FormField } from '../FormField';
import { Notice } from '../Notice';

/** A card of `fields` that `schema` checks and `send` submits. Enter moves on, then submits. */
export function AccountForm({ schema, fields, send, action, note, children }) {
  const defaultValues = Object.fromEntries(fields.map(({ name }) => [name, '']));
  const { control, setFocus, submit, busy, refusal } = useServerForm({
    schema,
    defaultValues,
    send,
  });
  return (
    <Card>
      {Boolean(note) && <Notice text={note} />}
      {fields.map((field, index) => {
        const next = fields[index + 1];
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
