import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import LabeledValue from '../../components/LabeledValue';
import RowGroup from '../../components/RowGroup';
import TouchTarget from '../../components/TouchTarget';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { RADII } from '../../constants/layout';
import { ROUTES } from '../../constants/routes';
import { getNotice } from '../../database/notices';
import {
  formatInstantAsDate,
  formatMediumDate,
} from '../../domain/calendarDate';
import { CATEGORY_LABELS } from '../../domain/labels';
import { formatCents, formatInteger } from '../../domain/money';
import { formatNoticeName } from '../../domain/noticeLabels';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import PhotoImage from '../photos/PhotoImage';
import AssetStatusBadge from './AssetStatusBadge';

function listFacts(asset) {
  return [
    { label: 'Category', value: CATEGORY_LABELS[asset.category] },
    { label: 'Year acquired', value: asset.acquisitionYear },
    {
      label: 'Quantity',
      value: asset.quantity && formatInteger(asset.quantity),
    },
    { label: 'Location', value: asset.location },
    { label: 'Serial/tag', value: asset.tag },
    {
      label: 'Disposal date',
      value: asset.disposalDate && formatMediumDate(asset.disposalDate),
    },
    {
      label: 'Last checked',
      value: asset.verifiedAt && formatInstantAsDate(asset.verifiedAt),
    },
  ].filter(({ value }) => value);
}

const AssetOverviewCard = ({ asset, coverPhoto }) => {
  const navigation = useNavigation();
  const notice = useDatabaseQuery(getNotice, asset.noticeId);
  const hasCost = asset.originalCostCents !== null;

  return (
    <RowGroup>
      <View>
        {coverPhoto && (
          <TouchTarget
            aria-label="View photos"
            onPress={() =>
              navigation.navigate(ROUTES.photoViewer, {
                assetId: asset.id,
                initialIndex: 0,
              })
            }
            style={styles.coverTarget}
          >
            <PhotoImage
              filePath={coverPhoto.filePath}
              explainsMissingFile
              style={styles.cover}
            />
          </TouchTarget>
        )}
        <View style={styles.summary}>
          {!coverPhoto && (
            <IconTile
              icon={CATEGORY_APPEARANCE[asset.category].icon}
              size={52}
            />
          )}
          <View style={styles.identity}>
            <AppText role="heading" variant="title" style={styles.name}>
              {asset.name}
            </AppText>
            <AssetStatusBadge status={asset.status} />
          </View>
          <View accessible style={styles.cost}>
            {hasCost && (
              <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
                {formatCents(asset.originalCostCents)}
              </AppText>
            )}
            <AppText variant="caption" color="textSecondary">
              {hasCost ? 'original cost' : 'No cost entered'}
            </AppText>
          </View>
        </View>
      </View>
      {listFacts(asset).map(fact => (
        <LabeledValue key={fact.label} {...fact} />
      ))}
      {notice ? (
        <LabeledValue
          label="Notice"
          value={formatNoticeName(notice)}
          onPress={() =>
            navigation.navigate(ROUTES.noticeDetail, { noticeId: notice.id })
          }
        />
      ) : (
        <LabeledValue label="Notice" value="No notice" />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  coverTarget: { marginHorizontal: -16, marginTop: -2 },
  cover: {
    aspectRatio: 2,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: 12,
    paddingVertical: 14,
  },
  identity: {
    flexGrow: 1,
    flexBasis: '42%',
    alignItems: 'flex-start',
    gap: 4,
  },
  name: { alignSelf: 'stretch' },
  cost: { alignItems: 'flex-end', maxWidth: '100%' },
});

export default AssetOverviewCard;
