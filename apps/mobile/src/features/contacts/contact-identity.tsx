import type { EmergencyContact } from '@wellness/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { maskPhoneNumber } from './mask-phone-number';

/** The number is masked, because others may see the screen. */
export function ContactIdentity({ contact, action }: { contact: EmergencyContact; action: ReactNode }) {
  return (
    <Row gap="md" style={styles.row}>
      <Avatar name={contact.name} />
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {contact.name}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {maskPhoneNumber(contact.phoneNumber)}
        </Text>
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.xs },
  text: { flex: 1 },
});
