import ActionButton from '../../components/ActionButton';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import NoMatchesPlaceholder from '../../components/NoMatchesPlaceholder';
import { CLEARED_FILTERS } from './useAssetFilters';

const ALL_LINKED_PROPS = {
  icon: 'check-bold',
  title: 'All assets are linked',
  message: "Each one counts toward its notice's totals and PDF.",
};
const EMPTY_NOTICE_PROPS = {
  icon: 'archive-outline',
  title: 'No assets on this notice',
  message:
    'Add one with the plus button, or link assets you have already entered.',
};

/** Explains why the filters leave no rows, although assets exist. */
const AssetListPlaceholder = ({ filters, onFiltersChange }) => {
  const { query, noticeId, category, status, isFlagged } = filters;
  const hasAttributeFilter = Boolean(category || status || isFlagged);

  if (query && noticeId !== undefined) {
    return (
      <NoMatchesPlaceholder
        message="It may be on another notice."
        clearLabel="Search all assets"
        onClear={() => onFiltersChange({ ...CLEARED_FILTERS, query })}
      />
    );
  }
  if (noticeId !== undefined && !hasAttributeFilter) {
    return (
      <EmptyPlaceholder {...(noticeId ? EMPTY_NOTICE_PROPS : ALL_LINKED_PROPS)}>
        <ActionButton
          variant="tinted"
          label="Show all assets"
          onPress={() => onFiltersChange(CLEARED_FILTERS)}
        />
      </EmptyPlaceholder>
    );
  }
  return (
    <NoMatchesPlaceholder
      message="No asset fits this search and these filters."
      clearLabel="Clear filters"
      onClear={() => onFiltersChange(CLEARED_FILTERS)}
    />
  );
};

export default AssetListPlaceholder;
