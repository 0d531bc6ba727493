import { useState } from 'react';
import { getInitialAssetFilters } from '../../domain/activeNotice';
import { useToday } from '../../hooks/useActionContext';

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
