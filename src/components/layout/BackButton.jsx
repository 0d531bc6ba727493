import { useCloseScreen } from '../../hooks/useCloseScreen';
import IconButton from '../IconButton';

/** isModal shows Close, for a screen that slides up. */
const BackButton = ({ isModal = false }) => {
  const closeScreen = useCloseScreen();

  return (
    <IconButton
      isInverse
      icon={isModal ? 'close' : 'chevron-left'}
      label={isModal ? 'Close' : 'Back'}
      onPress={closeScreen}
    />
  );
};

export default BackButton;
