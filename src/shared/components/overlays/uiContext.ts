import {createContext, useContext, type ComponentType} from 'react';
import type {TextInputProps} from 'react-native';
import type {LayerStore} from './layers';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** `null` makes it a notice with one button. */
  cancelLabel?: string | null;
  danger?: boolean;
}

export type ToastKind = 'success' | 'info' | 'error';

export interface Ui {
  layers: LayerStore;
  SheetTextInput: ComponentType<TextInputProps>;
  confirm: (question: Question) => Promise<boolean>;
  toast: (message: string, kind?: ToastKind) => void;
}

export const UiContext = createContext<Ui | null>(null);
export const InSheetContext = createContext(false);
export const HiddenContext = createContext(false);

export function useUi() {
  const ui = useContext(UiContext);
  if (!ui) {
    throw new Error('UiProvider is missing');
  }
  return ui;
}

export const useConfirm = () => useUi().confirm;
export const useToast = () => useUi().toast;
