import { createStylesHook } from '../../hooks/useTheme';
import FooterBar from './FooterBar';
import KeyboardSafeView from './KeyboardSafeView';

/** The header does not scroll, so the status bar is always on blue. */
const ScreenFrame = ({ header, footer, children }) => {
  const styles = useStyles();

  return (
    <KeyboardSafeView style={styles.screen}>
      {header}
      {children}
      {footer && <FooterBar>{footer}</FooterBar>}
    </KeyboardSafeView>
  );
};

const useStyles = createStylesHook(palette => ({
  screen: { backgroundColor: palette.background },
}));

export default ScreenFrame;
