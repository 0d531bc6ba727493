import Banner from '../../components/Banner';
import {
  countAssetsWithoutYear,
  getNoticeTotals,
} from '../../database/assetTotals';
import { countFlags } from '../../database/flags';
import { formatAssetsWithout, formatCount } from '../../domain/text';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

function describeMissingField(assetCount, fieldName) {
  return assetCount > 0 && `${formatAssetsWithout(assetCount, fieldName)}.`;
}

/** Says what the PDF will hold and lack. Nothing here blocks the PDF. */
const MissingDataBanner = ({ noticeId, photos }) => {
  const { assetCount, missingCostCount } = useDatabaseQuery(
    getNoticeTotals,
    noticeId,
  );
  const missingYearCount = useDatabaseQuery(countAssetsWithoutYear, noticeId);
  const flagCount = useDatabaseQuery(countFlags, { noticeId });
  const missingFileCount = photos.filter(photo => !photo.byteCount).length;
  const title = `${formatCount(assetCount, 'asset')} and ${formatCount(flagCount, 'dispute point')}`;
  const warnings = [
    assetCount === 0 && 'No asset is linked to this notice.',
    flagCount === 0 && 'Nothing is flagged yet.',
    describeMissingField(missingCostCount, 'cost'),
    describeMissingField(missingYearCount, 'year acquired'),
    missingFileCount > 0 &&
      `${formatCount(missingFileCount, 'photo is', 'photos are')} not on this phone.`,
  ].filter(Boolean);

  return warnings.length > 0 ? (
    <Banner icon="alert-outline" title={title} message={warnings.join('\n')} />
  ) : (
    <Banner
      icon="check-circle-outline"
      tone="success"
      title={title}
      message="Every asset has a cost and a year acquired."
    />
  );
};

export default MissingDataBanner;
