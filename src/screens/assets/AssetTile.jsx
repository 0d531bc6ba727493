import IconTile from '../../components/IconTile';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { RADII } from '../../constants/layout';
import PhotoImage from '../photos/PhotoImage';
import { StyleSheet } from 'react-native';

const TILE_SIZE = 44;

const AssetTile = ({ asset }) =>
  asset.photoPath ? (
    <PhotoImage filePath={asset.photoPath} style={styles.photo} />
  ) : (
    <IconTile
      icon={CATEGORY_APPEARANCE[asset.category].icon}
      size={TILE_SIZE}
    />
  );

const styles = StyleSheet.create({
  photo: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADII.control },
});

export default AssetTile;
