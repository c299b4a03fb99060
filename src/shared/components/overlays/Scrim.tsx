import {useContext, useEffect, type ReactNode} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {colors} from '@shared/constants/theme';
import {LAYER_MOTION_MS, LeavingContext} from './layers';

interface ScrimProps {
  onPress: () => void;
  /** Fades in and out with the shade. */
  children?: ReactNode;
}

export function Scrim({onPress, children}: ScrimProps) {
  const leaving = useContext(LeavingContext);
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withTiming(leaving ? 0 : 1, {duration: LAYER_MOTION_MS}));
  }, [leaving, opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onPress}
        style={[StyleSheet.absoluteFill, styles.shade]}
      />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shade: {backgroundColor: colors.scrim, opacity: 0.45},
});
