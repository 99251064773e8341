import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useAction } from './useAction';

/** A form that a shared zod schema checks and `send` submits. `refusal` is the server's answer. */
export function useServerForm({ schema, defaultValues, send }) {
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const [submit, busy] = useAction(
    () => handleSubmit(send)(),
    ({ message }) => setError('root', { message }),
  );
  return { control, setFocus, submit, busy, refusal: formState.errors.root?.message };
}
