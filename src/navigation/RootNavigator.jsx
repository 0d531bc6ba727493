import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { DARK_PALETTE } from '../constants/palette';
import { useAppStore, useSetting } from '../hooks/useActionContext';
import { usePalette } from '../hooks/useTheme';
import { useLockOffDialog } from '../screens/lock/useLockOffDialog';
import {
  ONBOARDING_SCREENS,
  PUSHED_SCREENS,
  SHEETS,
  SLIDE_UP_SCREENS,
} from './screenGroups';
import { renderScreenLayout } from './screenLayout';
import { useExternalLinks } from './useExternalLinks';

const Stack = createNativeStackNavigator();

function buildNavigationTheme(palette) {
  const baseTheme = palette === DARK_PALETTE ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: palette.background },
  };
}

/** Above a sheet, iOS would present a screen as a page sheet, which offsets its layout. */
function buildScreenOptions(options) {
  return ({ navigation, route }) => {
    const { routes } = navigation.getState();
    const routeIndex = routes.findIndex(({ key }) => key === route.key);
    const isAboveSheet = routes.some(
      ({ name }, index) => index < routeIndex && name in SHEETS,
    );
    return {
      ...options,
      presentation: isAboveSheet ? 'fullScreenModal' : 'card',
    };
  };
}

function renderScreens(componentsByRoute, options) {
  return Object.entries(componentsByRoute).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      options={options}
    />
  ));
}

const RootNavigator = () => {
  const palette = usePalette();
  const theme = useMemo(() => buildNavigationTheme(palette), [palette]);
  const onboarded = useSetting('onboarded');
  const isMotionReduced = useAppStore(state => state.isMotionReduced);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const { hasPendingLink } = useExternalLinks(navigationRef, isReady);
  useLockOffDialog(isReady && !hasPendingLink);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {onboarded ? (
          <>
            {renderScreens(PUSHED_SCREENS, buildScreenOptions())}
            {renderScreens(
              SLIDE_UP_SCREENS,
              buildScreenOptions({
                animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
                animationDuration: 280,
                // iOS 26 would also go back on a swipe across a photo.
                fullScreenGestureEnabled: false,
              }),
            )}
            {renderScreens(SHEETS, {
              presentation: 'transparentModal',
              animation: 'fade',
              animationDuration: 180,
            })}
          </>
        ) : (
          renderScreens(ONBOARDING_SCREENS)
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
