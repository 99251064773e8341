import { mdiTicketConfirmationOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { StateCard } from '../StateCard';

export function NeedsTickets({ title, message }) {
  const navigation = useNavigation();
  return (
    <StateCard
      icon={mdiTicketConfirmationOutline}
      title={title}
      message={message}
      action={{ title: 'Buy tickets', onPress: () => navigation.navigate('Shop') }}
    />
  );
}
