import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';
import { AppText } from './AppText';

const START_PT = 12;
const DELETE_PT = 80;

export function SwipeToDelete({ onDelete, children }) {
  const [shiftPt] = useState(() => new Animated.Value(0));
  // A new responder in mid-swipe would forget how far the finger has come.
  const latestOnDelete = useRef(onDelete);
  useEffect(() => {
    latestOnDelete.current = onDelete;
  });

  const { panHandlers } = useMemo(() => {
    const springBack = () =>
      Animated.spring(shiftPt, {
        toValue: 0,
        overshootClamping: true,
        useNativeDriver: true,
      }).start();
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dx, dy }) =>
        dx < -START_PT && -dx > 2 * Math.abs(dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dx }) => shiftPt.setValue(Math.min(dx, 0)),
      onPanResponderTerminate: springBack,
      onPanResponderRelease(_, { dx }) {
        springBack();
        if (dx <= -DELETE_PT) {
          latestOnDelete.current();
        }
      },
    });
  }, [shiftPt]);

  return (
    <View>
      <View aria-hidden style={styles.behind}>
        <AppText variant="strong">Delete</AppText>
      </View>
      <Animated.View
        style={[styles.front, { transform: [{ translateX: shiftPt }] }]}
        {...panHandlers}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: {
    position: 'absolute',
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.alarm,
  },
  front: { userSelect: 'none' },
});
