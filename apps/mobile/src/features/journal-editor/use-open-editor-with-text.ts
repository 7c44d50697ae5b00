import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../ui/toast';
import { useAttachmentDependencies } from '../attachments/use-attachment-content';
import { defineDraftValue } from './entry-draft';
import { createNewDraft } from './open-draft';

/**
 * The returned function opens a new page that holds text, which the caller has already checked for a crisis.
 * It returns false, and says why, when the draft cannot be stored. The caller then keeps the text.
 */
export function useOpenEditorWithText(): (text: string) => boolean {
  const { t } = useTranslation('journal-editor');
  const dependencies = useAttachmentDependencies();
  return (text) => {
    const draft = createNewDraft(dependencies, {}, text);
    try {
      dependencies.accountValues.setValue(defineDraftValue(draft.entryId), draft);
    } catch {
      showToast({ kind: 'error', message: t('problems.saveFailed') });
      return false;
    }
    router.push({ pathname: '/write', params: { entryId: draft.entryId } });
    return true;
  };
}
