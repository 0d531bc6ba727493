import { useState } from 'react';
import { getInitialAssetFilters } from '../../domain/activeNotice';
import { useToday } from '../../hooks/useActionContext';

/** Clears every filter but noticeId. */
export const CLEARED_SEARCH = {
  query: '',
  category: undefined,
  status: undefined,
  isFlagged: false,
};
export const CLEARED_FILTERS = { ...CLEARED_SEARCH, noticeId: undefined };

/** The notice filter follows its default until the route or the user sets a noticeId key. */
export function useAssetFilters(notices, routeFilters = {}) {
  const today = useToday();
  const [chosenFilters, setChosenFilters] = useState(routeFilters);
  const { noticeId, ...otherFilters } = chosenFilters;
  const wasNoticeDeleted =
    noticeId && !notices.some(({ id }) => id === noticeId);

  return {
    filters: {
      ...getInitialAssetFilters(notices, today),
      ...(wasNoticeDeleted ? otherFilters : chosenFilters),
    },
    updateFilters: changes =>
      setChosenFilters(current => ({ ...current, ...changes })),
  };
}
