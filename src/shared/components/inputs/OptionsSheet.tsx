import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {searchMatcher} from '@vereda/domain/text/search';
import {spacing} from '@shared/constants/theme';
import {Button} from '../buttons/Button';
import {NoMatches} from '../feedback/states';
import {Overlay} from '../overlays/Overlay';
import {SheetFrame} from '../overlays/SheetFrame';
import {ChoiceRow} from './ChoiceRow';
import {SearchField} from './SearchField';

const MOST_WITHOUT_SEARCH = 12;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionsSheetProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  isSelected: (value: Value) => boolean;
  multiple?: boolean;
  noMatchesHint?: string;
  onPick: (value: Value) => void;
  onClose: () => void;
}

export function OptionsSheet<Value extends string>({
  title,
  options,
  isSelected,
  multiple,
  noMatchesHint,
  onPick,
  onClose,
}: OptionsSheetProps<Value>) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const searchable = options.length > MOST_WITHOUT_SEARCH;
  const matches = searchMatcher(query);
  // Else a long list would open with its one choice out of view.
  const rank = ({value}: Option<Value>) =>
    Number(searchable && !multiple && isSelected(value));
  const shown = options
    .filter(({label, description}) => matches(label, description))
    .sort((a, b) => rank(b) - rank(a));

  return (
    <Overlay onBack={onClose}>
      <SheetFrame
        title={title}
        onClose={onClose}
        tall={searchable}
        footer={
          multiple && <Button label={t('actions.done')} onPress={onClose} />
        }>
        {body => (
          <>
            {searchable && (
              <View style={styles.search}>
                <SearchField
                  label={t('actions.search')}
                  value={query}
                  onChangeText={setQuery}
                />
              </View>
            )}
            <FlatList
              {...body}
              data={shown}
              keyExtractor={option => option.value}
              initialNumToRender={MOST_WITHOUT_SEARCH}
              contentContainerStyle={styles.list}
              ListEmptyComponent={<NoMatches hint={noMatchesHint} />}
              renderItem={({item: {value, ...option}}) => (
                <ChoiceRow
                  {...option}
                  multiple={multiple}
                  selected={isSelected(value)}
                  onPress={() => onPick(value)}
                />
              )}
            />
          </>
        )}
      </SheetFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
