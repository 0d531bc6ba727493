import { useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { RADII } from '../../constants/layout';
import PhotoImage from './PhotoImage';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

function clampValue(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

/** A drag pans a zoomed photo; otherwise it calls onSwipe with the index step, 1 or -1. */
const ZoomablePhoto = ({ filePath, label, onSwipe }) => {
  const [animatedScale] = useState(() => new Animated.Value(1));
  const [animatedOffset] = useState(() => new Animated.ValueXY());
  const transformRef = useRef({ scale: 1, x: 0, y: 0 });
  const frameRef = useRef({ width: 0, height: 0 });

  const updateTransform = changes => {
    const requested = { ...transformRef.current, ...changes };
    const scale = clampValue(requested.scale, 1, MAX_SCALE);
    const maxX = (frameRef.current.width * (scale - 1)) / 2;
    const maxY = (frameRef.current.height * (scale - 1)) / 2;
    const offset = {
      x: clampValue(requested.x, -maxX, maxX),
      y: clampValue(requested.y, -maxY, maxY),
    };
    transformRef.current = { scale, ...offset };
    animatedScale.setValue(scale);
    animatedOffset.setValue(offset);
  };

  const isZoomed = () => transformRef.current.scale > 1;

  const pinchGesture = Gesture.Pinch()
    .withTestId('photo-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      updateTransform({ scale: transformRef.current.scale * scaleChange }),
    );

  const doubleTapGesture = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() =>
      updateTransform({ scale: isZoomed() ? 1 : DOUBLE_TAP_SCALE }),
    );

  const dragGesture = Gesture.Pan()
    .withTestId('photo-drag')
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX }) => {
      const { x, y } = transformRef.current;
      if (isZoomed()) {
        updateTransform({ x: x + changeX, y: y + changeY });
      } else {
        animatedOffset.setValue({ x: translationX, y: 0 });
      }
    })
    .onEnd(({ translationX }, wasCompleted) => {
      updateTransform({});
      if (
        wasCompleted &&
        !isZoomed() &&
        Math.abs(translationX) > SWIPE_DISTANCE
      ) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    });

  const handleLayout = ({ nativeEvent }) => {
    frameRef.current = nativeEvent.layout;
  };

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(
        pinchGesture,
        dragGesture,
        doubleTapGesture,
      )}
    >
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={handleLayout}
        style={styles.frame}
      >
        <Animated.View
          style={[
            styles.photo,
            {
              transform: [
                ...animatedOffset.getTranslateTransform(),
                { scale: animatedScale },
              ],
            },
          ]}
        >
          <PhotoImage
            filePath={filePath}
            resizeMode="contain"
            explainsMissingFile
            placeholderStyle={styles.placeholder}
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  placeholder: {
    maxHeight: 120,
    marginHorizontal: 40,
    borderRadius: RADII.card,
  },
  photo: { flex: 1, justifyContent: 'center' },
});

export default ZoomablePhoto;
