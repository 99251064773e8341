import { useConfirmation } from '../stores/confirmation';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

/** Shows the question that `confirm()` asked. */
export function ConfirmationHost() {
  const question = useConfirmation((state) => state.question);
  if (!question) return null;
  const { title, message, yes, no = 'Cancel', destructive, answer } = question;
  return (
    <Dialog title={title} onClose={() => answer(false)}>
      <Text color="muted">{message}</Text>
      <Button title={yes} look={destructive ? 'danger' : 'primary'} onPress={() => answer(true)} />
      <Button title={no} look="quiet" onPress={() => answer(false)} />
    </Dialog>
  );
}
