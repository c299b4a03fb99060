import {useStore, type StoreApi} from 'zustand';
import type {Editor, EditorSheet} from '../../services/editor';
import {FieldSheet} from '../fieldSheet/FieldSheet';
import {FieldMenu} from './FieldMenu';
import {FieldTypeSheet} from './FieldTypeSheet';
import {ProblemsSheet} from './ProblemsSheet';
import {RuleSheet} from './RuleSheet';
import {SectionMenu} from './SectionMenu';
import {SectionSheet} from './SectionSheet';

export function EditorSheets({
  editor,
  openSheet,
}: {
  editor: Editor;
  openSheet: StoreApi<{sheet?: EditorSheet}>;
}) {
  const {sheet} = useStore(openSheet);
  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'section':
      return <SectionSheet editor={editor} {...sheet} />;
    case 'sectionMenu':
      return <SectionMenu editor={editor} {...sheet} />;
    case 'fieldType':
      return <FieldTypeSheet editor={editor} {...sheet} />;
    case 'field':
      return <FieldSheet editor={editor} {...sheet} />;
    case 'fieldMenu':
      return <FieldMenu editor={editor} {...sheet} />;
    case 'rule':
      return <RuleSheet editor={editor} {...sheet} />;
    case 'problems':
      return <ProblemsSheet editor={editor} />;
  }
}
