import {useCallback, useMemo, useRef, useState, type ReactNode} from 'react';
import {Dialog} from './Dialog';
import {LayerHost} from './LayerHost';
import {createLayers} from './layers';
import {Toast, type Notice} from './Toast';
import {HiddenContext, UiContext, type Question, type Ui} from './uiContext';

interface OpenQuestion {
  id: number;
  question: Question;
  answer: (confirmed: boolean) => void;
}

interface UiProviderProps {
  sheetTextInput: Ui['SheetTextInput'];
  /** Behind the lock: a toast waits, and no overlay takes the back button. */
  hidden?: boolean;
  children: ReactNode;
}

export function UiProvider({
  sheetTextInput,
  hidden = false,
  children,
}: UiProviderProps) {
  const [layers] = useState(createLayers);
  const [[asking], setQuestions] = useState<OpenQuestion[]>([]);
  const [notice, setNotice] = useState<Notice>();
  const asked = useRef(0);
  const clearNotice = useCallback(
    (shown: Notice) => setNotice(now => (now === shown ? undefined : now)),
    [],
  );

  const ui = useMemo<Ui>(
    () => ({
      layers,
      SheetTextInput: sheetTextInput,
      toast: (message, kind = 'success') => setNotice({message, kind}),
      ask(question, onAnswer) {
        const id = ++asked.current;
        function answer(confirmed: boolean) {
          setQuestions(open => open.filter(each => each.id !== id));
          onAnswer(confirmed);
        }
        setQuestions(open => [...open, {id, question, answer}]);
        return () => answer(false);
      },
    }),
    [layers, sheetTextInput],
  );

  return (
    <UiContext value={ui}>
      <HiddenContext value={hidden}>
        <LayerHost>{children}</LayerHost>
        {asking && (
          <Dialog
            key={asking.id}
            {...asking.question}
            onAnswer={asking.answer}
          />
        )}
      </HiddenContext>
      <Toast notice={hidden ? undefined : notice} onDone={clearNotice} />
    </UiContext>
  );
}
