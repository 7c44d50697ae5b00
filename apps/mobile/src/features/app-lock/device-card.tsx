import type { SignedInDevice } from '@wellness/domain';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconDiamond } from '../../ui/diamond';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function DeviceCard({ device, onSignOut }: { device: SignedInDevice; onSignOut: () => void }) {
  const { t } = useTranslation('app-lock');
  const { formatDate, formatTime } = useFormatters();
  const { name, isCurrent, signedInAt, lastActiveAt } = device;
  const lastActivity = { date: formatDate(lastActiveAt, 'dayMonth'), time: formatTime(lastActiveAt) };

  return (
    <Card color={isCurrent ? 'successContainer' : 'surface'} style={styles.card}>
      <Row gap="md">
        <IconDiamond icon={DeviceMobileIcon} tint={isCurrent ? 'study' : 'relaxation'} size={48} />
        <View style={styles.details}>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text variant="label">{isCurrent ? t('devices.current') : t('devices.lastActive', lastActivity)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('devices.signedIn', { date: formatDate(signedInAt, 'dayMonthYear') })}
          </Text>
        </View>
      </Row>
      <Button
        variant="secondary"
        size="small"
        label={t('devices.signOut')}
        aria-label={t('devices.signOutLabel', { name })}
        icon={SignOutIcon}
        onPress={onSignOut}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  details: { flex: 1 },
});
