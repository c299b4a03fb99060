import {StyleSheet, View} from 'react-native';
import {radius, sizes, tones, type Tone} from '@shared/constants/theme';
import {initialsOf} from '@shared/format/initials';
import {AppText} from './AppText';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({name, tone = 'info', size = sizes.tile}: AvatarProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: tones[tone].tint},
      ]}>
      <AppText
        variant="title"
        tone={tone}
        maxFontSizeMultiplier={1}
        style={{fontSize: size * 0.36, lineHeight: size * 0.5}}>
        {initialsOf(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
