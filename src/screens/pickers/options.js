import {
  ASSET_STATUS_APPEARANCE,
  CATEGORY_APPEARANCE,
} from '../../constants/appearance';
import {
  ASSET_STATUS_LABELS,
  CATEGORY_LABELS,
  NOTICE_STATUS_LABELS,
} from '../../domain/labels';
import { formatAccount, formatNoticeName } from '../../domain/noticeLabels';
import { sortNoticesForDisplay } from '../../domain/noticeOrder';
import { joinDetails } from '../../domain/text';

function buildEnumOptions(labelsByValue, appearanceByValue) {
  return Object.entries(labelsByValue).map(([value, title]) => {
    const { icon, tone } = appearanceByValue[value];
    return { value, title, icon, tone };
  });
}

export const CATEGORY_OPTIONS = buildEnumOptions(
  CATEGORY_LABELS,
  CATEGORY_APPEARANCE,
);

export const ASSET_STATUS_OPTIONS = buildEnumOptions(
  ASSET_STATUS_LABELS,
  ASSET_STATUS_APPEARANCE,
);

export function buildNoticeOptions(notices) {
  return [
    ...sortNoticesForDisplay(notices).map(notice => ({
      value: notice.id,
      icon: 'file-document-outline',
      title: formatNoticeName(notice),
      subtitle: joinDetails(
        formatAccount(notice),
        NOTICE_STATUS_LABELS[notice.status],
      ),
    })),
    { value: null, icon: 'link-off', tone: 'neutral', title: 'No notice' },
  ];
}
