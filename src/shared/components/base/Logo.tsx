import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {FOOTPATH, HILL, SUN} from '@shared/constants/mark';
import {colors, tones} from '@shared/constants/theme';

/** The mark: a footpath over a hill, at sunrise. */
export function Logo({size = 64}: {size?: number}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={colors.primary} />
        <Circle {...SUN} fill={tones.warning.tint} />
        <Path d={HILL} fill={colors.primaryDeep} />
        <Path d={FOOTPATH} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}
