import { groupNotifications, type NotificationGroup } from '@wellness/domain';
import { router } from 'expo-router';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { spacing } from '../../ui/tokens';
import { PRESENTATION_BY_KIND } from './notification-kinds';
import { useMarkNotificationsRead, useNotifications } from './use-notifications';

function NotificationRow({ group, onRead }: { group: NotificationGroup; onRead: () => void }) {
  const { t } = useTranslation('notifications');
  const { icon, tint, getDestination } = PRESENTATION_BY_KIND[group.kind];
  const title = t(`kinds.${group.kind}`, { count: group.itemIds.length });

  function openDestination(): void {
    onRead();
    router.navigate(getDestination(group.subjectId));
  }

  return (
    <Row gap="xs" style={styles.row}>
      <View style={styles.link}>
        <ListRow title={title} icon={icon} tint={tint} trailing={false} onPress={openDestination} />
      </View>
      <IconButton variant="plain" icon={XIcon} label={t('dismiss', { title })} onPress={onRead} />
    </Row>
  );
}

/** Renders nothing when no item is unread. */
export function NotificationList() {
  const { data: items = [] } = useNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();
  // Home shows the newest parent note itself.
  const groups = groupNotifications(items).filter(({ kind, itemIds }) => kind !== 'parent_note' || itemIds.length > 1);
  if (groups.length === 0) return null;
  return (
    <Card style={styles.card}>
      <List>
        {groups.map((group) => (
          <NotificationRow key={group.key} group={group} onRead={() => markRead(group.itemIds)} />
        ))}
      </List>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  // The touch target of the dismiss button extends into the card's padding.
  row: { marginRight: -spacing.md },
  link: { flex: 1 },
});
