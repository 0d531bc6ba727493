import { splitSearchTerms } from '../domain/searchText';
import { IN_ID_LIST, buildWhereClause } from './statements';

// More words than a name, a tag and a location can hold together, and fewer
// than SQLite's expression depth limit of 1,000.
const MAX_TERM_COUNT = 200;

function buildSearchConditions(query) {
  const terms = splitSearchTerms(query);
  return terms.length > MAX_TERM_COUNT
    ? [['FALSE']]
    : terms.map(term => ['instr(searchText, ?) > 0', term]);
}

/** The conditions on columns that both Asset and AssetTotal have. */
function buildGroupConditions({
  noticeId,
  linkableNoticeId,
  category,
  status,
  excludedStatus,
}) {
  return [
    noticeId !== undefined && ['noticeId IS ?', noticeId],
    linkableNoticeId && [
      '(noticeId = ? OR noticeId IS NULL)',
      linkableNoticeId,
    ],
    category && ['category = ?', category],
    status && ['status = ?', status],
    excludedStatus && ['status <> ?', excludedStatus],
  ];
}

/** The conditions on columns that only Asset has. */
function buildRowConditions({
  query = '',
  assetIds,
  location,
  isFlagged,
  isVerified,
}) {
  return [
    ...buildSearchConditions(query),
    assetIds && [`id ${IN_ID_LIST}`, JSON.stringify(assetIds)],
    location && ['location = ? COLLATE NOCASE', location],
    isFlagged && ['id IN (SELECT assetId FROM DisputeFlag)'],
    isVerified === true && ['verifiedAt IS NOT NULL'],
    isVerified === false && ['verifiedAt IS NULL'],
  ];
}

/**
 * Every filter is optional. A null noticeId selects the assets on no notice;
 * linkableNoticeId selects those together with the assets of that notice.
 * Unless needsAssetRows is true, the clause is also valid for AssetTotal.
 */
export function buildAssetFilterClause(filters) {
  const rowConditions = buildRowConditions(filters);
  return {
    ...buildWhereClause([...rowConditions, ...buildGroupConditions(filters)]),
    needsAssetRows: rowConditions.some(Boolean),
  };
}
