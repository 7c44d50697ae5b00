import { SCRIPT_BY_LANGUAGE, type Language } from '@wellness/domain';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import type { Color } from '../../ui/colors';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useAlertMessage } from './use-alert-text';

interface AlertMessageBubblesProps {
  recipients: { language: Language }[];
  color?: Color;
}

function AlertMessageBubble({ language, color }: { language: Language; color: Color }) {
  const message = useAlertMessage(language);
  return (
    <Card color={color} style={styles.bubble}>
      <Text script={SCRIPT_BY_LANGUAGE[language]}>{message}</Text>
    </Card>
  );
}

/** Shows the alert message once for each language among recipients. */
export function AlertMessageBubbles({ recipients, color = 'successContainer' }: AlertMessageBubblesProps) {
  const languages = [...new Set(recipients.map((recipient) => recipient.language))];
  return languages.map((language) => <AlertMessageBubble key={language} language={language} color={color} />);
}

const styles = StyleSheet.create({
  bubble: { alignSelf: 'flex-start', maxWidth: '90%', paddingVertical: spacing.md },
});
