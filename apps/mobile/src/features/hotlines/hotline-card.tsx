import type { CrisisCategory } from '@wellness/domain';
import { router } from 'expo-router';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { HotlineCallButton } from './hotline-call-button';
import { usePrimaryHotline } from './use-hotlines';

interface HotlineCardProps {
  title: string;
  /** Describes a helpline, so it is replaced when the only open number is the emergency number. */
  message?: string;
  categories?: readonly CrisisCategory[];
  /** Replaces the link to all helplines. Null removes it. */
  link?: ButtonProps | null;
  /** False when the screen pins its own call button. */
  hasCallButton?: boolean;
  onDismiss?: () => void;
  /** The default has too little contrast on crisisBackground. */
  color?: 'successContainer' | 'surfaceRaised';
}

export function HotlineCard({
  title,
  message,
  categories,
  link,
  hasCallButton = true,
  onDismiss,
  color = 'successContainer',
}: HotlineCardProps) {
  const { t } = useTranslation(['hotlines', 'ui']);
  const { isEmergency } = usePrimaryHotline(categories);
  const shownMessage = isEmergency ? t('noneOpen') : message;

  return (
    <Card color={color} style={styles.card}>
      <Column gap="xs">
        <Row align="flex-start">
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {onDismiss && (
            <View style={styles.dismissButton}>
              <IconButton variant="plain" icon={XIcon} label={t('ui:dismiss')} onPress={onDismiss} />
            </View>
          )}
        </Row>
        {shownMessage !== undefined && (
          <Text variant="bodySmall" color="textSecondary">
            {shownMessage}
          </Text>
        )}
      </Column>
      {hasCallButton && <HotlineCallButton categories={categories} />}
      {link !== null && (
        <Button
          variant="link"
          {...(link ?? { label: t('seeAll'), onPress: () => router.push('/help/hotlines') })}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  title: { flex: 1 },
  dismissButton: { margin: -10 },
  link: { marginVertical: -spacing.sm },
});
