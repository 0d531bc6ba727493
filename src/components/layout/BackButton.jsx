import { useNavigation } from '@react-navigation/native';
import IconButton from '../IconButton';

/** isModal shows Close, for a screen that slides up. */
const BackButton = ({ isModal = false }) => {
  const navigation = useNavigation();

  return (
    <IconButton
      isInverse
      icon={isModal ? 'close' : 'chevron-left'}
      label={isModal ? 'Close' : 'Back'}
      onPress={() => navigation.goBack()}
    />
  );
};

export default BackButton;
