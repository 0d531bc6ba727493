import { useState } from 'react';
import { useDatabaseQuery } from './useDatabaseQuery';
import { FIRST_PAGE_SIZE } from '../constants/paging';

/** Runs a list query under a LIMIT that grows on scroll and resets when filters change. */
export function usePagedQuery(query, filters) {
  const filtersJson = JSON.stringify(filters);
  const [page, setPage] = useState({ filtersJson, limit: FIRST_PAGE_SIZE });
  const limit = page.filtersJson === filtersJson ? page.limit : FIRST_PAGE_SIZE;
  if (limit !== page.limit) {
    setPage({ filtersJson, limit });
  }
  const rows = useDatabaseQuery(query, { ...filters, limit });

  const loadMoreRows = () => {
    if (rows.length === limit) {
      // Doubling keeps the rows read during a whole scroll linear in the list's length.
      setPage({ filtersJson, limit: limit * 2 });
    }
  };

  return { rows, loadMoreRows };
}
