import type { SafetyPlanItem, SafetyPlanSection } from '@wellness/domain';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { List, ListRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import type { ItemForm } from './use-item-form';
import { useSafetyPlan } from './use-safety-plan';

export function EditableItems({ section, form }: { section: SafetyPlanSection; form: ItemForm }) {
  const { t } = useTranslation('safety-plan');
  const { plan, saveItem, removeItem } = useSafetyPlan();
  const items = plan[section].filter(({ id }) => id !== form.draft.itemId);
  if (items.length === 0) return null;

  function handleEdit({ id, text, phoneNumber = '' }: SafetyPlanItem): void {
    if (form.submitDraft()) form.updateDraft({ itemId: id, text, phoneNumber });
  }

  function handleRemove(item: SafetyPlanItem): void {
    if (!removeItem(section, item.id)) return;
    showToast({
      kind: 'info',
      message: t('removed'),
      action: { label: t('undo'), onPress: () => saveItem(section, item) },
    });
  }

  return (
    <Card style={styles.card}>
      <List>
        {items.map((item) => (
          <ListRow
            key={item.id}
            title={item.text}
            description={item.authorName === undefined ? item.phoneNumber : t('noteAuthor', { name: item.authorName })}
            trailing={
              <View style={styles.actions}>
                {item.authorName === undefined && (
                  <IconButton
                    variant="plain"
                    icon={PencilSimpleIcon}
                    label={t('editItem', { text: item.text })}
                    onPress={() => handleEdit(item)}
                  />
                )}
                <IconButton
                  variant="plain"
                  icon={XIcon}
                  label={t('removeItem', { text: item.text })}
                  onPress={() => handleRemove(item)}
                />
              </View>
            }
          />
        ))}
      </List>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
  actions: { flexDirection: 'row', marginRight: -spacing.sm },
});
