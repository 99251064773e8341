import { StyleSheet, View } from 'react-native';

import { formatMoney, totalOf } from '../../../../core/money';
import { colors } from '../../theme';
import { lineText, wordsFor } from '../../utils/orderText';
import { Card } from '../Card';
import { Text } from '../Text';
import { ValueRow } from '../ValueRow';

/** The date, lines and total of an order, or of a basket, which has the same fields. */
export function OrderSummary({ order }) {
  const { lines } = order;
  return (
    <Card look="cream">
      <Text variant="title" heading>
        Summary
      </Text>
      <ValueRow {...wordsFor(order).detail(order)} />
      {lines.map((line, index) => (
        <ValueRow key={index} label={lineText(line)} value={formatMoney(totalOf([line]), order)} />
      ))}
      <View style={styles.rule} />
      <ValueRow total label="Total" value={formatMoney(totalOf(lines), order)} />
    </Card>
  );
}

const styles = StyleSheet.create({ rule: { height: 1, backgroundColor: colors.creamEdge } });
