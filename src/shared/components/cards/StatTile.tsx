import {StyleSheet, View} from 'react-native';
import {spacing, type Tone} from '@shared/constants/theme';
import {AppText} from '../base/AppText';
import type {IconName} from '../base/Icon';
import {IconTile} from '../base/IconTile';
import {Card} from './Card';

interface StatTileProps {
  label: string;
  value: string | number;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

/** Tiles in a row share its width. */
export function StatTile({label, value, icon, tone, onPress}: StatTileProps) {
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}, ${value}`}
      gap="sm"
      onPress={onPress}
      style={styles.tile}>
      {icon && <IconTile icon={icon} tone={tone} size={30} />}
      <View>
        <AppText variant="figure" tabular maxFontSizeMultiplier={1.3}>
          {value}
        </AppText>
        <AppText variant="meta" tone="secondary" maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, alignSelf: 'stretch', padding: spacing.md},
});
