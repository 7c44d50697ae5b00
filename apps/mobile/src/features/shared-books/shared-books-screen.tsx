import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useClearNotifications } from '../notifications/use-notifications';
import { useEntitlements } from '../premium/use-entitlements';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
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

  const isLoaded = query.data !== undefined && !isLoading;
  const isAddOnOffered = isLoaded && !hasSharedJournals && addOnAction !== undefined;

  function renderFooter() {
    if (isAddOnOffered) {
      return (
        <>
          <Notice message={t('addOn.message')} />
          <Button variant="secondary" {...addOnAction} />
        </>
      );
    }
    if (!isLoaded || !hasSharedJournals) return undefined;
    return <Button icon={PlusIcon} label={t('start')} onPress={() => setIsCreating(true)} />;
  }

  return (
    <Screen title={t('title')} {...refreshProps} footer={renderFooter()}>
      <BookOverviewContent query={query} />
      {isCreating && <BookFormSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
