import { useAccount } from '../../data/services-context';

/** The list of shared books is in the Journal tab, which only a youth account has. */
export function useSharedBooksPath() {
  return useAccount().role === 'youth' ? '/journal/shared-books' : '/shared-books';
}
