import { BOOK_REPORT_REASONS } from '@wellness/domain';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccount } from '../../data/services-context';
import { Button } from '../../ui/button';
import { RadioGroup } from '../../ui/choice';
import { IconLine } from '../../ui/icon-line';
import { List, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';
import { useAuthorName } from './use-author-name';
import { useRemoveMember, useSetBlock, useStoredBook, useStoredOverview } from './use-books';
import { useReportForm } from './use-report-form';

interface MemberSheetProps {
  bookId: string;
  userId: string;
  /** The entry from which the sheet was opened. A report includes it. */
  entryId?: string;
  onClose: () => void;
}

/** What the user can do about another person in a book. */
export function MemberSheet({ bookId, userId, entryId, onClose }: MemberSheetProps) {
  const { t } = useTranslation(['shared-books', 'common']);
  const getErrorMessage = useErrorMessage();
  const account = useAccount();
  const book = useStoredBook(bookId);
  const isBlocked = useStoredOverview()?.blockedPeople.some(({ id }) => id === userId);
  const name = useAuthorName()({ bookId, authorId: userId }) ?? '';
  const blocking = useSetBlock();
  const removal = useRemoveMember();
  const [step, setStep] = useState<'menu' | 'report' | 'block' | 'remove'>('menu');
  const canRemove = book?.ownerId === account.id && book.members.some(({ id }) => id === userId);

  function closeWithToast(message: string) {
    onClose();
    showToast({ message });
  }

  const report = useReportForm({
    bookId,
    reportedUserId: userId,
    entryId: entryId ?? null,
    onSent: () => closeWithToast(t('report.done')),
  });

  function confirmAction(action: 'block' | 'remove') {
    const options = { onSuccess: () => closeWithToast(t(`member.${action}.done`, { name })) };
    if (action === 'block') blocking.mutate({ userId, isBlocked: true }, options);
    else removal.mutate({ bookId, userId }, options);
  }

  // Every step returns a Sheet at the root, so that one native modal stays open from step to step.
  if (step === 'menu') {
    return (
      <Sheet isVisible onClose={onClose} title={name}>
        <List>
          <ListRow
            icon={FlagIcon}
            tint="study"
            title={entryId ? t('member.reportPage') : t('member.report', { name })}
            onPress={() => setStep('report')}
          />
          {!isBlocked && (
            <ListRow
              icon={ProhibitIcon}
              tint="cbt"
              title={t('member.block.action', { name })}
              onPress={() => setStep('block')}
            />
          )}
          {canRemove && (
            <ListRow
              icon={UserMinusIcon}
              tint="relaxation"
              title={t('member.remove.action')}
              onPress={() => setStep('remove')}
            />
          )}
        </List>
      </Sheet>
    );
  }
  if (step === 'report') {
    return (
      <Sheet
        isVisible
        onClose={onClose}
        title={t('report.title')}
        message={t(entryId ? 'report.pageMessage' : 'report.personMessage', { name })}
        footer={
          <>
            {report.error && <Notice kind="error" message={getErrorMessage(report.error)} />}
            <Button
              label={t('report.send')}
              disabled={report.selectedReason === null}
              loading={report.isPending}
              onPress={report.sendReport}
            />
          </>
        }
      >
        <RadioGroup
          isCompact
          label={t('report.title')}
          options={BOOK_REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
          value={report.selectedReason}
          onChange={report.setSelectedReason}
        />
        <IconLine icon={LifebuoyIcon}>{t('report.notUrgent')}</IconLine>
      </Sheet>
    );
  }
  const { error, isPending } = step === 'block' ? blocking : removal;
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t(`member.${step}.title`, { name })}
      message={t(`member.${step}.message`, { name })}
      footer={
        <>
          {error && <Notice kind="error" message={getErrorMessage(error)} />}
          <Button
            variant="destructive"
            label={t(`member.${step}.action`, { name })}
            loading={isPending}
            onPress={() => confirmAction(step)}
          />
          <Button variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />
        </>
      }
    />
  );
}
