import { useWatch } from 'react-hook-form';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServerForm } from '../../hooks/useServerForm';
import { Button } from '../Button';
import { Card } from '../Card';
import { FormField } from '../FormField';
import { Notice } from '../Notice';

/**
 * A card of `fields` that `schema` checks and `send` submits, which closes the screen unless it
 * resolves to false. Enter moves on, then submits. A field with `shownWhen(values)` appears only while
 * that holds. `links(values)` goes under the button.
 */
export function AccountForm({ schema, fields, startWith, send, action, note, links }) {
  const defaultValues = Object.fromEntries(
    fields.map(({ name }) => [name, startWith?.[name] ?? '']),
  );
  const { control, setFocus, submit, busy, refusal } = useServerForm({
    schema,
    defaultValues,
    send: async (form) => (await send(form)) !== false && leave(),
  });
  const values = useWatch({ control });
  const leave = useLeaveGuard(fields.some(({ name }) => values[name] !== defaultValues[name]));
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
            submitBehavior={next ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => (next ? setFocus(next.name) : submit())}
            {...field}
          />
        );
      })}
      {refusal && <Notice tone="red" text={refusal} />}
      <Button title={action} busy={busy} onPress={submit} />
      {links?.(values)}
    </Card>
  );
}
