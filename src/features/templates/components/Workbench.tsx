import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GroupLabel, Page, SegmentedControl} from '@shared/components';
import {colors, radius, spacing} from '@shared/constants/theme';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import type {FormContent} from '@vereda/domain/forms/fields';
import {usePreviewForm} from '../hooks/usePreviewForm';
import type {Editor} from '../services/editor';
import {RuleList} from './editor/RuleList';
import {SectionList} from './editor/SectionList';
import {FormPreview} from './FormPreview';

const PANES = ['fields', 'rules', 'preview'] as const;

interface WorkbenchProps {
  title: string;
  subtitle: string;
  right?: ReactNode;
  content: FormContent;
  /** With no editor, it only shows. */
  editor?: Editor;
  footer: ReactNode;
}

/** A form's fields, rules and preview: in turn on a phone, side by side on a tablet. */
export function Workbench({
  content,
  editor,
  footer,
  ...header
}: WorkbenchProps) {
  const {t} = useTranslation('templates');
  const isTablet = useIsTablet();
  const [chosen, setChosen] = useState<(typeof PANES)[number]>('fields');
  const panes = isTablet ? PANES.slice(0, -1) : PANES;
  const pane = panes.includes(chosen) ? chosen : 'fields';
  // Held here, so that trial answers outlast a change of pane and a turn of the device.
  const form = usePreviewForm(content);
  const preview = <FormPreview content={content} form={form} />;

  return (
    <Page {...header} scroll={false}>
      <View style={styles.bench}>
        <View style={styles.main}>
          <View style={styles.switcher}>
            <SegmentedControl
              label={t('editor.view')}
              options={panes.map(value => ({
                value,
                label: t(`editor.${value}`),
              }))}
              value={pane}
              onChange={setChosen}
            />
          </View>
          {pane === 'preview' ? (
            preview
          ) : (
            <>
              {pane === 'fields' ? (
                <SectionList
                  content={content}
                  editor={editor}
                  style={styles.list}
                />
              ) : (
                <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
                  <RuleList content={content} editor={editor} />
                </ScrollView>
              )}
              <View style={styles.footer}>{footer}</View>
            </>
          )}
        </View>
        {isTablet && (
          <View
            role="region"
            aria-label={t('editor.preview')}
            style={styles.aside}>
            <GroupLabel title={t('preview.title')} />
            <View style={styles.phone}>{preview}</View>
          </View>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  bench: {flex: 1, flexDirection: 'row'},
  main: {flex: 1},
  switcher: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  list: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  aside: {
    width: '45%',
    maxWidth: 420,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.card,
  },
  phone: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 4,
    borderColor: colors.toast,
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
});
