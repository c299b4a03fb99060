import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ComponentType,
} from 'react';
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
  /** Gives the way to withdraw the question, which then counts as declined. */
  ask: (
    question: Question,
    onAnswer: (confirmed: boolean) => void,
  ) => () => void;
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

/**
 * A question leaves with the component that asked it, so that none names an erased
 * person. Only that of a menu, which closes as it asks, stays.
 */
export function useConfirm() {
  const {ask} = useUi();
  const [open, setOpen] = useState<{withdraw: () => void}>();
  useEffect(() => open?.withdraw, [open]);
  return (question: Question) =>
    new Promise<boolean>(resolve =>
      setOpen({withdraw: ask(question, resolve)}),
    );
}

export const useToast = () => useUi().toast;
