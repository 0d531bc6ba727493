import { joinDetails } from '../../domain/text';
import { groupItems } from './groupItems';

function formatAssetCitation(asset, assetIndex) {
  return `Asset ${assetIndex + 1}, ${asset.name}`;
}

/** The photos of one asset have consecutive numbers. */
function formatPhotoCitation(numberedPhotos) {
  const firstNumber = numberedPhotos[0].number;
  const lastNumber = firstNumber + numberedPhotos.length - 1;
  if (numberedPhotos.length === 1) {
    return `Photo ${firstNumber}`;
  }
  const separator = numberedPhotos.length === 2 ? 'and' : 'to';
  return `Photos ${firstNumber} ${separator} ${lastNumber}`;
}

/** Orders photos by asset and adds number and assetCitation to each. */
export function numberPhotos(photos, assets) {
  const photosByAssetId = groupItems(photos, photo => photo.assetId);
  return assets
    .flatMap((asset, assetIndex) =>
      (photosByAssetId.get(asset.id) ?? []).map(photo => ({
        ...photo,
        assetCitation: formatAssetCitation(asset, assetIndex),
      })),
    )
    .map((photo, index) => ({ ...photo, number: index + 1 }));
}

/** Maps each asset id to a text such as "Asset 2, Bench lathe · Photos 1 and 2". */
export function buildCitationsByAssetId(assets, numberedPhotos) {
  const photosByAssetId = groupItems(numberedPhotos, photo => photo.assetId);
  return new Map(
    assets.map((asset, assetIndex) => {
      const assetPhotos = photosByAssetId.get(asset.id);
      const citation = joinDetails(
        formatAssetCitation(asset, assetIndex),
        assetPhotos && formatPhotoCitation(assetPhotos),
      );
      return [asset.id, citation];
    }),
  );
}
