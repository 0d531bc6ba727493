import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import { PAGE_MARGIN } from '../../constants/layout';
import { ASSET_STATUS_LABELS, CATEGORY_LABELS } from '../../domain/labels';
import { formatLinkedNoticeName } from '../../domain/noticeLabels';
import FilterChip from '../pickers/FilterChip';
import {
  ASSET_STATUS_OPTIONS,
  CATEGORY_OPTIONS,
  buildNoticeOptions,
} from '../pickers/options';

const AssetFilterBar = ({ filters, notices, onChange }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.chips}
  >
    <FilterChip
      name="Notice"
      options={buildNoticeOptions(notices)}
      value={filters.noticeId}
      valueText={formatLinkedNoticeName(filters.noticeId, notices)}
      onChange={noticeId => onChange({ noticeId })}
    />
    <FilterChip
      name="Status"
      options={ASSET_STATUS_OPTIONS}
      value={filters.status}
      valueText={ASSET_STATUS_LABELS[filters.status]}
      onChange={status => onChange({ status })}
    />
    <FilterChip
      name="Category"
      options={CATEGORY_OPTIONS}
      value={filters.category}
      valueText={CATEGORY_LABELS[filters.category]}
      onChange={category => onChange({ category })}
    />
    <Chip
      role="checkbox"
      icon="flag-outline"
      label="Flagged"
      aria-checked={Boolean(filters.isFlagged)}
      isSelected={filters.isFlagged}
      onPress={() => onChange({ isFlagged: !filters.isFlagged })}
    />
  </ScrollView>
);

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: PAGE_MARGIN },
});

export default AssetFilterBar;
