import { useNavigation } from '@react-navigation/native';

import { useParkClock } from '../../hooks/useParkClock';
import { useShows } from '../../hooks/useShows';
import { Section } from '../Section';
import { ShowTimeline } from './ShowTimeline';

const SHOWN = 3;

export function NextShows() {
  const navigation = useNavigation();
  const { today } = useParkClock();
  const shows = useShows(today).shows.filter(({ phase }) => phase === 'ahead');
  if (shows.length === 0) return null;

  const action = {
    title: 'See all',
    label: 'See all show times',
    onPress: () => navigation.navigate('Hours'),
  };
  return (
    <Section overline="Coming up" title="Next shows" action={action}>
      <ShowTimeline shows={shows.slice(0, SHOWN)} />
    </Section>
  );
}
