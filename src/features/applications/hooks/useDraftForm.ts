import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {Application} from '@vereda/domain/records/application';
import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import {dayOf} from '@vereda/domain/time/calendar';
import {MINUTE_MS, SECOND_MS} from '@vereda/domain/time/units';
import {
  useDevice,
  useEvery,
  useInstitution,
  useNow,
  useWorkspace,
} from '@core/hooks';
import {useFormStore} from '@features/forms';
import {DraftWriter} from '../services/DraftWriter';

const AUTOSAVE_MS = 10 * SECOND_MS;

export type SaveState = 'saved' | 'editing' | 'failed';

/** A draft's form, which saves itself whenever the work could otherwise be lost. */
export function useDraftForm(application: Application, template: FormTemplate) {
  const workspace = useWorkspace();
  const {lifecycle} = useDevice();
  const institution = useInstitution();
  const [writer] = useState(() => new DraftWriter(workspace, application.id));
  const [saveState, setSaveState] = useState<SaveState>('saved');

  const form = useFormStore({
    template,
    institution,
    today: dayOf(useNow(MINUTE_MS), institution.timeZone),
    initial: application,
    attachments: writer.files,
    onChange: () => setSaveState(now => (now === 'failed' ? now : 'editing')),
    onCheckpoint: save,
  });
  const [opened] = useState(() => JSON.stringify(form.draft()));
  const stored = useRef(opened);

  /** Gives whether the record now holds all that is in the form. */
  function save(): boolean {
    const draft = form.draft();
    const content = JSON.stringify(draft);
    try {
      if (content !== stored.current) {
        writer.save(draft);
        stored.current = content;
      }
      setSaveState('saved');
      return true;
    } catch {
      setSaveState('failed');
      return false;
    }
  }

  useEvery(AUTOSAVE_MS, save);
  const saveOnExit = useEffectEvent(save);
  useEffect(() => {
    const stop = lifecycle.watch(
      isInForeground => isInForeground || saveOnExit(),
    );
    return () => {
      stop();
      saveOnExit();
    };
  }, [lifecycle]);

  return {form, writer, saveState, save};
}
export type DraftForm = ReturnType<typeof useDraftForm>;
