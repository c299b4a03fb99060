import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {render} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import {NEW_INSTITUTION} from '@vereda/domain/records/institution';
import {UiProvider} from '@shared/components';
import {FormatProvider} from '@shared/format';
import {createI18n, type Language} from '@shared/i18n';

// The sheet library passes dependency lists, and Reanimated warns of each one.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

export function renderWithUi(
  element: ReactElement,
  {language = 'en' as Language, institution = NEW_INSTITUTION} = {},
) {
  const i18n = createI18n(language);
  return render(element, {
    wrapper: ({children}) => (
      <I18nextProvider i18n={i18n}>
        <FormatProvider institution={institution}>
          <UiProvider sheetTextInput={BottomSheetTextInput}>
            {children}
          </UiProvider>
        </FormatProvider>
      </I18nextProvider>
    ),
  });
}
