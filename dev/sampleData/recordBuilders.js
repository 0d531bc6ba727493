import { buildPhotoPath } from '../../src/domain/photos';

/** Each row is [tag, name, category, year, cost in dollars, location, other fields]. */
export function buildAssets(noticeId, rows) {
  return rows.map(([tag, name, category, year, dollars, location, fields]) => ({
    id: `${noticeId}-${tag}`,
    noticeId,
    tag,
    name,
    category,
    status: 'in_use',
    acquisitionYear: year,
    originalCostCents: dollars === null ? null : dollars * 100,
    location,
    ...fields,
  }));
}

/** Each row is [asset tag or null, type, description, userFigureCents]. */
export function buildFlags(noticeId, rows) {
  return rows.map(([tag, type, description, userFigureCents], index) => ({
    id: `${noticeId}-flag-${index + 1}`,
    noticeId,
    assetId: tag && `${noticeId}-${tag}`,
    type,
    description,
    userFigureCents,
  }));
}

/** Each row is [asset tag, sample image name, purpose, caption]. */
export function buildPhotos(noticeId, rows) {
  return rows.map(([tag, imageName, purpose, caption], index) => {
    const id = `${noticeId}-photo-${index + 1}`;
    return {
      id,
      assetId: `${noticeId}-${tag}`,
      filePath: buildPhotoPath(id),
      imageName,
      purpose,
      caption,
    };
  });
}
