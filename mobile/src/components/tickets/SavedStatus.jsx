import { mdiCellphoneCheck } from '@mdi/js';
import { StyleSheet } from 'react-native';

import { keepTickets } from '../../stores/tickets';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Text } from '../Text';

/** Whether the tickets would open with no signal. It promises nothing until the write is done. */
export function SavedStatus({ of: { saved, saveFailed }, onNavy }) {
  if (saveFailed) {
    return (
      <Notice
        tone="red"
        text="We could not save your tickets on this phone. Free some space, or they will need signal to open."
        action={{ title: 'Retry', label: 'Retry saving', onPress: () => keepTickets([]) }}
      />
    );
  }
  if (!saved) return null;
  const color = onNavy ? 'onNavyMuted' : 'muted';
  return (
    <Row gap="xs" style={onNavy && styles.centred}>
      <Icon path={mdiCellphoneCheck} size={18} color={onNavy ? color : 'green'} />
      <Text variant="small" color={color}>
        Saved on this phone
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
