import {useCallback, useLayoutEffect, useRef, type ReactNode} from 'react';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {useStore} from 'zustand';
import {Card, Page} from '@shared/components';
import {spacing} from '@shared/constants/theme';
import {currentStep} from '../services/formState';
import type {FormDraft, FormStore} from '../services/formStore';
import {FormField} from './FormField';
import {FormFooter} from './FormFooter';
import {FormReview} from './FormReview';
import {FormSteps} from './FormSteps';

interface FormPageProps {
  form: FormStore;
  title?: string;
  subtitle?: string;
  right?: ReactNode;
  onBack?: () => void;
  /** Above every step, such as a warning that saving failed. */
  notice?: ReactNode;
  /** Above the answers in the review, such as the instalment. */
  renderReview?: (draft: FormDraft) => ReactNode;
  /** Called only once every answer is valid. Submit waits for its promise. */
  onSubmit: (draft: FormDraft) => unknown;
}

export function FormPage({
  form,
  notice,
  renderReview,
  onSubmit,
  ...header
}: FormPageProps) {
  const step = useStore(form.store, currentStep);
  const section = useStore(form.store, state => state.template.sections[step]);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useLayoutEffect(() => {
    scroller.current?.scrollTo({y: 0, animated: false});
  }, [step]);

  const reveal = useCallback((view: View) => {
    if (content.current) {
      view.measureLayout(content.current, (_, y) =>
        scroller.current?.scrollTo({y}),
      );
    }
  }, []);

  return (
    <Page
      {...header}
      scrollRef={scroller}
      toolbarYields
      toolbar={
        <>
          {notice}
          <FormSteps form={form} />
        </>
      }
      footer={<FormFooter form={form} onSubmit={onSubmit} />}>
      <View ref={content} style={styles.content}>
        {section ? (
          <Card gap="xl">
            {section.fields.map(field => (
              <FormField
                key={field.key}
                form={form}
                field={field}
                reveal={reveal}
              />
            ))}
          </Card>
        ) : (
          <FormReview form={form}>{renderReview?.(form.draft())}</FormReview>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.md}});
