import { StyleSheet, View } from 'react-native';

import { formatMoney, totalOf } from '../../../../core/money';
import { colors } from '../../theme';
import { dateText } from '../../utils/dateText';
import { lineText } from '../../utils/orderText';
import { Card } from '../Card';
import { Text } from '../Text';
import { ValueRow } from '../ValueRow';

/** The date, lines and total of a basket or an order. `money` is `{currency, exponent}`. */
export function OrderSummary({ visitDate, lines, money }) {
  return (
    <Card look="cream">
      <Text variant="title" heading>
        Summary
      </Text>
      <ValueRow label="Visit date" value={dateText(visitDate, 'EEE d MMM yyyy')} />
      {lines.map((line, index) => (
        <ValueRow key={index} label={lineText(line)} value={formatMoney(totalOf([line]), money)} />
      ))}
      <View style={styles.rule} />
      <ValueRow total label="Total" value={formatMoney(totalOf(lines), money)} />
    </Card>
  );
}

const styles = StyleSheet.create({ rule: { height: 1, backgroundColor: colors.creamEdge } });
