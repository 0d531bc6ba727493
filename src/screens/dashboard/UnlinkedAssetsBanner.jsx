import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';
import { ROUTES } from '../../constants/routes';
import { formatCount } from '../../domain/text';

const UnlinkedAssetsBanner = ({ assetCount }) => {
  const navigation = useNavigation();

  if (assetCount === 0) {
    return null;
  }
  return (
    <Banner
      icon="link-off"
      title={`${formatCount(assetCount, 'asset is', 'assets are')} not linked`}
      message="Totals and PDFs count only assets linked to a notice."
      actionLabel="Link"
      onAction={() =>
        navigation.navigate(ROUTES.assetList, {
          filters: { noticeId: null },
          startsSelecting: true,
        })
      }
    />
  );
};

export default UnlinkedAssetsBanner;
