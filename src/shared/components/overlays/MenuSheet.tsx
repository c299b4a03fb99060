import {View} from 'react-native';
import type {Tone} from '@shared/constants/theme';
import type {Action} from '../buttons/Button';
import {SettingsRow} from '../cards/SettingsGroup';
import {Sheet} from './Sheet';

interface MenuSheetProps {
  title: string;
  items: (Action & {help?: string; tone?: Tone})[];
  onClose: () => void;
}

/** Closes itself, then does what was picked. */
export function MenuSheet({title, items, onClose}: MenuSheetProps) {
  return (
    <Sheet visible title={title} onClose={onClose}>
      <View>
        {items.map(({onPress, ...item}, index) => (
          <SettingsRow
            key={index}
            {...item}
            instant
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
