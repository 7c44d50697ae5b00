import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { useClearNotifications } from '../notifications/use-notifications';
import { useEntitlements } from '../premium/use-entitlements';
import { BookFormSheet } from './book-form-sheet';
import { BookOverviewContent } from './book-overview-content';
import { useAddOnAction } from './use-add-on-action';
import { useBookOverview } from './use-books';

export function SharedBooksScreen() {
  const { t } = useTranslation('shared-books');
  const query = useBookOverview();
  const { hasSharedJournals, isLoading } = useEntitlements();
  const addOnAction = useAddOnAction();
  const refreshProps = usePullToRefresh();
  const [isCreating, setIsCreating] = useState(false);
  useClearNotifications('shared_entry');

  function renderFooter() {
    if (query.data === undefined || isLoading) return undefined;
    if (hasSharedJournals) return <Button icon={PlusIcon} label={t('start')} onPress={() => setIsCreating(true)} />;
    if (addOnAction === undefined) return undefined;
    return (
      <>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('addOn.message')}
        </Text>
        <Button variant="secondary" {...addOnAction} />
      </>
    );
  }

  return (
    <Screen title={t('title')} {...refreshProps} footer={renderFooter()}>
      <BookOverviewContent query={query} />
      {isCreating && <BookFormSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
