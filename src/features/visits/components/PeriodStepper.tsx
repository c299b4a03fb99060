import {StyleSheet} from 'react-native';
import {AppText, IconButton, Row, Stack} from '@shared/components';

const TEXT = {align: 'center', maxFontSizeMultiplier: 1.3} as const;

interface PeriodStepperProps {
  title: string;
  meta?: string;
  earlierLabel: string;
  laterLabel: string;
  isLatest?: boolean;
  onStep: (by: -1 | 1) => void;
}

/** A day, week or month, between arrows to the one before and after. */
export function PeriodStepper({
  title,
  meta,
  earlierLabel,
  laterLabel,
  isLatest,
  onStep,
}: PeriodStepperProps) {
  return (
    <Row gap="none" justify="center">
      <IconButton
        icon="chevron-left"
        label={earlierLabel}
        onPress={() => onStep(-1)}
      />
      <Stack fill gap="none" aria-live="polite" style={styles.words}>
        <AppText {...TEXT} variant="title">
          {title}
        </AppText>
        {meta ? (
          <AppText {...TEXT} variant="meta" tone="secondary">
            {meta}
          </AppText>
        ) : null}
      </Stack>
      <IconButton
        icon="chevron-right"
        label={laterLabel}
        disabled={isLatest}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({words: {maxWidth: 260}});
