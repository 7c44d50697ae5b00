import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../data/services-context';
import { Avatar } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { DisplayNameSheet } from './display-name-sheet';

export function ProfileCard() {
  const { t } = useTranslation('account');
  const { isLargeText } = useTheme();
  const { displayName, email, state } = useAccount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Card style={styles.card}>
      {!isLargeText && <Avatar name={displayName} size={56} tint="study" />}
      <View style={styles.text}>
        <Text variant="title">{displayName}</Text>
        <View accessible style={styles.email}>
          {email.split(/(?=@)/).map((part) => (
            <Text key={part} variant="bodySmall" color="textSecondary">
              {part}
            </Text>
          ))}
        </View>
      </View>
      {state === 'active' && (
        <IconButton icon={PencilSimpleIcon} label={t('name.sheetTitle')} onPress={() => setIsSheetVisible(true)} />
      )}
      {isSheetVisible && <DisplayNameSheet onClose={() => setIsSheetVisible(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  // A long address wraps before its domain, instead of inside a word.
  email: { flexDirection: 'row', flexWrap: 'wrap' },
});
