import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';

/** Keeps children mounted, but out of reach of touches and screen readers while isCovered. */
const CoverableView = ({ isCovered, children }) => {
  const styles = useStyles();

  // Without collapsable={false}, a change of isCovered would reparent the native screens.
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[styles.container, isCovered && styles.covered]}
    >
      {children}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  // Opaque, so that Android's launch screen does not show through a transition.
  container: { flex: 1, backgroundColor: palette.background },
  covered: { pointerEvents: 'none' },
}));

export default CoverableView;
