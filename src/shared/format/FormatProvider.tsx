import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormat, type Format, type FormatSettings} from './createFormat';

const FormatContext = createContext<Format | null>(null);

interface FormatProviderProps {
  institution: FormatSettings;
  children: ReactNode;
}

export function FormatProvider({institution, children}: FormatProviderProps) {
  const {t, i18n} = useTranslation();
  const format = useMemo(
    () => createFormat(institution, i18n.language, t),
    [institution, i18n.language, t],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}

export function useFormat() {
  const format = useContext(FormatContext);
  if (!format) {
    throw new Error('FormatProvider is missing');
  }
  return format;
}
