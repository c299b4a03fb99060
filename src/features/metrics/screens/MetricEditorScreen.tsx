import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useRecord} from '@core/hooks';
import {Button, FormProblem, IconButton, Page, Row} from '@shared/components';
import {sizes, spacing} from '@shared/constants/theme';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import type {ScreenProps} from '@shared/types/navigation';
import {FormulaFields} from '../components/editor/FormulaFields';
import {MetricPreview} from '../components/editor/MetricPreview';
import {TargetFields} from '../components/editor/TargetFields';
import {useMetricEditor} from '../hooks/useMetricEditor';

export function MetricEditorScreen({route}: ScreenProps<'MetricEditor'>) {
  const {t} = useTranslation('metrics');
  const isTablet = useIsTablet();
  // What was opened stays, even if a colleague changes or deletes it meanwhile.
  const [stored] = useState(useRecord('metricDefinition', route.params?.id));
  const editor = useMetricEditor(stored);
  const preview = <MetricPreview editor={editor} />;

  return (
    <Page
      scroll={false}
      title={t(stored ? 'editor.edit' : 'editor.new')}
      right={
        stored && (
          <IconButton
            icon="trash-o"
            tone="error"
            label={t('editor.delete')}
            onPress={editor.remove}
          />
        )
      }
      footer={
        <>
          <FormProblem mistakes={editor.mistakes} />
          <Button label={t('editor.save')} onPress={editor.save} />
        </>
      }>
      <Row fill gap="none" align="stretch" style={styles.panes}>
        <Pane>
          <FormulaFields editor={editor} />
          <TargetFields editor={editor} />
          {!isTablet && preview}
        </Pane>
        {isTablet && <Pane>{preview}</Pane>}
      </Row>
    </Page>
  );
}

function Pane({children}: PropsWithChildren) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.pane}
      contentContainerStyle={styles.paneContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panes: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.wideContent,
    paddingHorizontal: spacing.sm,
  },
  pane: {flex: 1},
  paneContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
});
