import { StyleSheet } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';

type Props = { label: string; value: string; isTotal?: boolean; isUnbreakable?: boolean };

/** A label and its value, for summaries and receipts. */
export function SummaryRow({ label, value, isTotal = false, isUnbreakable }: Props) {
  return (
    <Row accessible wrap justify="space-between" style={styles.row}>
      <Text variant={isTotal ? 'bodyStrong' : 'small'} color={isTotal ? 'text' : 'textSecondary'}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'smallStrong'}
        align="right"
        isUnbreakable={isUnbreakable}
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 16 },
  value: { flexGrow: 1, flexShrink: 1 },
});
