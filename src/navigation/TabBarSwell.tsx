import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {colors, sizes} from '@shared/constants/theme';

export const SWELL_SPRING = {mass: 1, stiffness: 420, damping: 32};

/** How far the crest stands above the bar. */
const RISE = 6;
/** How far each foot runs on under the neighbouring tab's label. */
const FOOT = 34;

/** A hill that is as wide as its tab where the label sits. */
function hillPath(tabWidth: number, homeBar: number) {
  const width = tabWidth + 2 * FOOT;
  const ground = RISE + sizes.tabBar + homeBar;
  const waist = RISE + sizes.tabBar - 26;
  const ankle = (ground - waist) * 0.7;
  const crest = width / 2;
  const shoulder = tabWidth * 0.3;
  const left = FOOT + 2;
  const right = width - left;
  return [
    `M0 ${ground}`,
    `C${left - 12} ${ground} ${left - ankle / 5} ${waist + ankle} ${left} ${waist}`,
    `C${left + 5} ${waist - 25} ${crest - shoulder} 0 ${crest} 0`,
    `C${crest + shoulder} 0 ${right - 5} ${waist - 25} ${right} ${waist}`,
    `C${right + ankle / 5} ${waist + ankle} ${right + 12} ${ground} ${width} ${ground}`,
    'Z',
  ].join('');
}

interface TabBarSwellProps {
  left: number;
  width: number;
  homeBar: number;
}

export function TabBarSwell({left, width, homeBar}: TabBarSwellProps) {
  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: withSpring(left, SWELL_SPRING)}],
  }));
  return (
    <Animated.View aria-hidden style={[styles.swell, slide]}>
      <Svg width={width + 2 * FOOT} height={RISE + sizes.tabBar + homeBar}>
        <Path d={hillPath(width, homeBar)} fill={colors.primary} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  swell: {position: 'absolute', top: -RISE, left: -FOOT, pointerEvents: 'none'},
});
