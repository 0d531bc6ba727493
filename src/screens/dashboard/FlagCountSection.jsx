import { useNavigation } from '@react-navigation/native';
import GroupHeading from '../../components/GroupHeading';
import LinkRow from '../../components/LinkRow';
import RowGroup from '../../components/RowGroup';
import { FLAG_TYPE_APPEARANCE } from '../../constants/appearance';
import { ROUTES } from '../../constants/routes';
import { FLAG_TYPE_LABELS } from '../../domain/labels';
import { formatInteger } from '../../domain/money';
import NoFlagsRow from '../flags/NoFlagsRow';

const FlagCountSection = ({ noticeId, flagCounts }) => {
  const navigation = useNavigation();
  const totalCount = flagCounts.reduce(
    (total, { flagCount }) => total + flagCount,
    0,
  );

  return (
    <>
      <GroupHeading
        title="Dispute points"
        detail={`${formatInteger(totalCount)} flagged`}
      />
      <RowGroup>
        {totalCount === 0 && <NoFlagsRow />}
        {flagCounts.map(({ type, flagCount }) => (
          <LinkRow
            key={type}
            {...FLAG_TYPE_APPEARANCE[type]}
            title={FLAG_TYPE_LABELS[type]}
            value={formatInteger(flagCount)}
            onPress={() =>
              navigation.navigate(ROUTES.flagList, { noticeId, type })
            }
          />
        ))}
      </RowGroup>
    </>
  );
};

export default FlagCountSection;
