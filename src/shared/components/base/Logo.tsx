import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {colors, tones} from '@shared/constants/theme';

const HILL =
  'M0 36C12 27 24 23 36 23C46 23 56 26 64 31V49A15 15 0 0 1 49 64H15A15 15 0 0 1 0 49Z';
const FOOTPATH =
  'M15 64C22 56 34 53 34 48C34 43 21 42 21 35C21 29 30 26 35 23H38C34 27 28 30 28 34C28 39 48 38 48 48C48 55 42 59 39 64Z';

/** The mark: a footpath over a hill, at sunrise. */
export function Logo({size = 64}: {size?: number}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={colors.primary} />
        <Circle cx={47} cy={14} r={5} fill={tones.warning.tint} />
        <Path d={HILL} fill={colors.primaryDeep} />
        <Path d={FOOTPATH} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}
