import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';

/** Shows buttons side by side. They stack when their labels do not fit, so no word is broken. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
