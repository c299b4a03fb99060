import {View} from 'react-native';
import {SettingsRow, Sheet, type Action} from '@shared/components';
import type {Tone} from '@shared/constants/theme';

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
