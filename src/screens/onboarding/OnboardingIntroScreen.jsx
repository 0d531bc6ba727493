import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import ActionButton from '../../components/ActionButton';
import GradientScreen from '../../components/layout/GradientScreen';
import IllustratedMessage from '../../components/layout/IllustratedMessage';
import { ROUTES } from '../../constants/routes';
import { useAppStore } from '../../hooks/useActionContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';

const INTRO_PAGES = [
  {
    icon: 'calendar-clock',
    title: 'Your appeal record,\nall in one place',
    message:
      'List your business assets, flag what you dispute on your assessment notice, and keep the deadline in sight.',
  },
  {
    icon: 'scale-balance',
    title: 'It helps you prepare.\nIt does not file.',
    message:
      'AppealBinder does not value assets, judge your assessment or give legal or tax advice. It is not affiliated with any government body or professional firm.',
  },
  {
    icon: 'cellphone-lock',
    title: 'Your data stays on this phone',
    message:
      'There is no account, and nothing is uploaded. If you delete the app without a phone backup, your records are lost.',
  },
];

const OnboardingIntroScreen = ({ navigation }) => {
  const styles = useStyles();
  const isMotionReduced = useAppStore(state => state.isMotionReduced);
  const [pageWidth, setPageWidth] = useState(useSafeAreaFrame().width);
  const [pageIndex, setPageIndex] = useState(0);
  const pagerRef = useRef(null);
  // The page that Continue is scrolling to. Pages passed on the way do not count.
  const targetIndexRef = useRef(0);
  useAnnouncement(INTRO_PAGES[pageIndex].title);

  const clearTarget = () => {
    targetIndexRef.current = 0;
  };

  const handleScroll = ({ nativeEvent }) => {
    const position = nativeEvent.contentOffset.x / pageWidth;
    const nearestIndex = Math.round(position);
    const isAtPage = Math.abs(position - nearestIndex) * pageWidth < 1;
    if (isAtPage && nearestIndex >= targetIndexRef.current) {
      clearTarget();
      setPageIndex(nearestIndex);
    }
  };

  const handleContinue = () => {
    const nextIndex = pageIndex + 1;
    if (nextIndex === INTRO_PAGES.length) {
      navigation.navigate(ROUTES.onboardingState);
      return;
    }
    targetIndexRef.current = nextIndex;
    setPageIndex(nextIndex);
    pagerRef.current.scrollTo({
      x: nextIndex * pageWidth,
      animated: !isMotionReduced,
    });
  };

  const footer = (
    <>
      <View
        accessible
        role="img"
        aria-label={`Page ${pageIndex + 1} of ${INTRO_PAGES.length}`}
        style={styles.dots}
      >
        {INTRO_PAGES.map(({ title }, index) => (
          <View
            key={title}
            style={[styles.dot, index === pageIndex && styles.currentDot]}
          />
        ))}
      </View>
      <ActionButton
        variant="inverse"
        label="Continue"
        onPress={handleContinue}
      />
    </>
  );

  return (
    <GradientScreen footer={footer}>
      <ScrollView
        ref={pagerRef}
        tabIndex={0}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onScrollBeginDrag={clearTarget}
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
      >
        {INTRO_PAGES.map((page, index) => (
          <View
            key={page.title}
            aria-hidden={index !== pageIndex}
            style={{ width: pageWidth }}
          >
            <IllustratedMessage {...page} />
          </View>
        ))}
      </ScrollView>
    </GradientScreen>
  );
};

const useStyles = createStylesHook(palette => ({
  dots: { flexDirection: 'row', gap: 6, marginBottom: 14 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    opacity: 0.4,
    backgroundColor: palette.onPrimary,
  },
  currentDot: { width: 28, opacity: 1 },
}));

export default OnboardingIntroScreen;
