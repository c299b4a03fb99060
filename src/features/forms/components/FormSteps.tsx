import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {AppText, Chip, ProgressBar, Row, Stack} from '@shared/components';
import {spacing} from '@shared/constants/theme';
import {currentStep, stepMark, stepsOf} from '../services/formState';
import type {FormStore} from '../services/formStore';
import {stepTitle} from '../services/stepTitle';

// Leaves the end of the step before in sight.
const LEAD_IN = 56;

export function FormSteps({form}: {form: FormStore}) {
  const {t} = useTranslation('forms');
  const template = useStore(form.store, state => state.template);
  const steps = useStore(form.store, useShallow(stepsOf));
  const current = useStore(form.store, currentStep);
  const marks = useStore(
    form.store,
    useShallow(state =>
      state.template.sections.map(section => stepMark(state, section)),
    ),
  );
  const strip = useRef<ScrollView>(null);
  const [widths, setWidths] = useState<Record<number, number>>({});
  const offset = steps
    .filter(step => step < current)
    .reduce((sum, step) => sum + (widths[step] ?? 0) + spacing.sm, 0);

  useEffect(() => {
    strip.current?.scrollTo({x: Math.max(0, offset - LEAD_IN)});
  }, [offset]);

  const position = steps.indexOf(current) + 1;
  const progress = t('steps.progress', {position, total: steps.length});
  return (
    <Stack gap="xs">
      <Row gap="md">
        <Stack fill>
          <ProgressBar label={progress} value={position / steps.length} />
        </Stack>
        <AppText aria-live="polite" variant="caption" tone="secondary" tabular>
          {progress}
        </AppText>
      </Row>
      <ScrollView
        ref={strip}
        horizontal
        role="radiogroup"
        aria-label={t('steps.label')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}>
        {steps.map(step => {
          const mark = marks[step];
          return (
            <View
              key={step}
              onLayout={({nativeEvent: {layout}}) =>
                setWidths(known => ({...known, [step]: layout.width}))
              }>
              <Chip
                {...(mark === 'done' && {icon: 'check', tone: 'success'})}
                {...(typeof mark === 'number' && {
                  icon: 'exclamation-circle',
                  tone: 'error',
                  count: mark,
                })}
                label={stepTitle(t, template, step)}
                selected={step === current}
                onPress={() => form.goTo(step)}
              />
            </View>
          );
        })}
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: {marginHorizontal: -spacing.lg},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
