import { mdiCalendarClockOutline, mdiCompassOutline, mdiWheelchairAccessibility } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { Card } from '../Card';
import { MenuRow } from '../MenuRow';

const LINKS = [
  {
    to: 'Guide',
    title: 'Park guide',
    detail: 'Rides, shows, food and services',
    icon: mdiCompassOutline,
    tone: 'orange',
  },
  {
    to: 'Hours',
    title: 'Hours & Schedule',
    detail: 'Opening hours and show times',
    icon: mdiCalendarClockOutline,
    tone: 'violet',
  },
  {
    to: 'Accessibility',
    title: 'Accessibility',
    detail: 'Wheelchair and sensory notes',
    icon: mdiWheelchairAccessibility,
    tone: 'green',
  },
];

export function PlanLinks() {
  const navigation = useNavigation();
  return (
    <Card>
      {LINKS.map(({ to, ...link }) => (
        <MenuRow key={to} onPress={() => navigation.navigate(to)} {...link} />
      ))}
    </Card>
  );
}
