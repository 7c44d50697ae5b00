import type { SharedBook } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { NO_BREAK_SPACE } from '../../ui/line-breaks';
import { useBook } from '../journal/use-journal-records';

export function useBookSummary({ id, members }: SharedBook): string {
  const { t } = useTranslation('shared-books');
  const pages = useBook(id).data?.pages;
  const peopleText = t('peopleCount', { count: members.length });
  if (pages === undefined) return peopleText;
  const pagesText = t('pageCount', { count: pages.length }).replaceAll(' ', NO_BREAK_SPACE);
  return `${peopleText} · ${pagesText}`;
}
