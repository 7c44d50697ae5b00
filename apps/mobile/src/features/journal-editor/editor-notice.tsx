import { ENTRY_MAX_GRAPHEME_COUNT } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatters } from '../../i18n/use-formatters';
import { Notice } from '../../ui/notice';
import { retryUnstoredClip } from './attach-media';
import type { EditorSession } from './editor-session';
import { countExcessGraphemes } from './save-draft';

/** Shows one error, by priority: a failed draft write, an overlong text, an unstored clip, then session.problem. */
export function EditorNotice({ session }: { session: EditorSession }) {
  const { t } = useTranslation(['journal-editor', 'common']);
  const { formatNumber } = useFormatters();
  const { draft, draftStatus, problem, unstoredClip } = useStore(session.store);
  const excessCount = countExcessGraphemes(draft.entry);

  if (draftStatus === 'failed') return <Notice kind="error" message={t('problems.draftFailed')} />;
  if (excessCount > 0) {
    const values = {
      count: excessCount,
      excess: formatNumber(excessCount),
      limit: formatNumber(ENTRY_MAX_GRAPHEME_COUNT),
    };
    return <Notice kind="error" message={t('problems.tooLong', values)} />;
  }
  if (unstoredClip !== null) {
    const action = { label: t('common:actions.retry'), onPress: () => void retryUnstoredClip(session) };
    return <Notice kind="error" message={t('problems.clipDiskFull')} action={action} />;
  }
  if (problem === null) return null;
  return (
    <Notice
      isAnnounced
      kind={problem === 'photoLimit' ? 'info' : 'error'}
      message={t(`problems.${problem}`)}
      action={{ label: t('problems.dismiss'), onPress: () => session.setProblem(null) }}
    />
  );
}
