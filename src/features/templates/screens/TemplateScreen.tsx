import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useRecord} from '@core/hooks';
import type {ScreenProps} from '@shared/types/navigation';
import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import type {Product} from '@vereda/domain/records/product';
import {DraftEditor} from '../components/editor/DraftEditor';
import {EditorSheets} from '../components/editor/EditorSheets';
import {TemplateGone} from '../components/TemplateGone';
import {VersionView} from '../components/VersionView';
import {useEditor} from '../hooks/useEditor';

interface OpenTemplateProps {
  template: FormTemplate;
  product: Product;
  isGone: boolean;
}

// An open sheet outlasts a colleague's publishing or deleting, so that what was typed is kept.
function OpenTemplate({template, product, isGone}: OpenTemplateProps) {
  const navigation = useNavigation();
  const onMoved = (id: string) =>
    navigation.dispatch(StackActions.replace('TemplateEditor', {id}));
  const {editor, openSheet} = useEditor(template, product, onMoved);
  const shown = {title: product.name, template, onMoved};

  return (
    <>
      {isGone ? (
        <TemplateGone />
      ) : template.status === 'draft' ? (
        <DraftEditor
          {...shown}
          editor={editor}
          onDone={() => navigation.isFocused() && navigation.goBack()}
        />
      ) : (
        <VersionView {...shown} />
      )}
      <EditorSheets editor={editor} openSheet={openSheet} />
    </>
  );
}

export function TemplateScreen({route}: ScreenProps<'TemplateEditor'>) {
  const stored = useRecord('formTemplate', route.params.id);
  const [lastSeen, setLastSeen] = useState(stored);
  if (stored && stored !== lastSeen) {
    setLastSeen(stored);
  }
  const product = useRecord('product', lastSeen?.productId);
  return lastSeen && product ? (
    <OpenTemplate template={lastSeen} product={product} isGone={!stored} />
  ) : (
    <TemplateGone />
  );
}
