import { useNavigation } from '@react-navigation/native';
import GroupHeading from '../../components/GroupHeading';
import LinkRow from '../../components/LinkRow';
import RowGroup from '../../components/RowGroup';
import { PREVIEW_ROW_COUNT } from '../../constants/paging';
import { ROUTES } from '../../constants/routes';
import { countFlags, listFlags } from '../../database/flags';
import { formatInteger } from '../../domain/money';
import { formatCount } from '../../domain/text';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import FlagRow from './FlagRow';
import NoFlagsRow from './NoFlagsRow';

/** filters is { noticeId } on a notice and { assetIds } on an asset. */
const FlagSection = ({ filters }) => {
  const navigation = useNavigation();
  const flags = useDatabaseQuery(listFlags, {
    ...filters,
    limit: PREVIEW_ROW_COUNT,
  });
  const flagCount = useDatabaseQuery(countFlags, filters);

  return (
    <>
      <GroupHeading title={`Dispute points (${formatInteger(flagCount)})`} />
      <RowGroup>
        {flagCount === 0 && <NoFlagsRow />}
        {flags.map(flag => (
          <FlagRow
            key={flag.id}
            flag={flag}
            showsAssetName={!filters.assetIds}
          />
        ))}
        {flagCount > flags.length && (
          <LinkRow
            icon="format-list-bulleted"
            title={`See all ${formatCount(flagCount, 'dispute point')}`}
            onPress={() => navigation.navigate(ROUTES.flagList, filters)}
          />
        )}
      </RowGroup>
    </>
  );
};

export default FlagSection;
