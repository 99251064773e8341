import { mdiClose, mdiMagnify } from '@mdi/js';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { Field } from '../Field';
import { IconButton } from '../IconButton';

/** The other props are the Field's, such as another `label`. */
export function PlaceSearchField({ value, onChange, ...props }) {
  return (
    <Field
      label="Search places"
      hideLabel
      icon={mdiMagnify}
      placeholder="Search rides, food, toilets…"
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            label="Clear search"
            icon={mdiClose}
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clear: { borderWidth: 0, marginRight: space.xs } });
