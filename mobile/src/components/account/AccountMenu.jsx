import { useNavigation } from '@react-navigation/native';

import { Card } from '../Card';
import { MenuRow } from '../MenuRow';

export function AccountMenu({ rows }) {
  const navigation = useNavigation();
  return (
    <Card>
      {rows.map(({ route, ...row }) => (
        <MenuRow key={route} {...row} onPress={() => navigation.navigate(route)} />
      ))}
    </Card>
  );
}
