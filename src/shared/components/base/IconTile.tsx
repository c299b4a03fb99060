import {StyleSheet, View} from 'react-native';
import {sizes, tones, type Tone} from '@shared/constants/theme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'info',
  size = sizes.tile,
}: IconTileProps) {
  const shape = {width: size, height: size, borderRadius: size * 0.3};
  return (
    <View style={[styles.tile, shape, {backgroundColor: tones[tone].tint}]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.45)}
        color={tones[tone].text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
