import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Draws absolutely positioned children above every route. iOS presents sheets
 * above the root view, so there the children attach to the window.
 */
const WindowOverlay = ({ isModal, children }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  ) : (
    children
  );

export default WindowOverlay;
