import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '@shared/constants/theme';
import {Overlay} from './Overlay';
import {SheetFrame} from './SheetFrame';
import {useConfirmDiscard} from './unsavedChanges';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  /** Full height, instead of the height of its content. */
  tall?: boolean;
  /** Holds unsaved input, so dismissing it asks first. */
  dirty?: boolean;
  children: ReactNode;
}

export function Sheet({
  visible,
  onClose,
  dirty,
  children,
  ...frame
}: SheetProps) {
  const confirmDiscard = useConfirmDiscard();

  async function dismiss() {
    if (!dirty || (await confirmDiscard())) {
      onClose();
    }
  }

  if (!visible) {
    return null;
  }
  return (
    <Overlay onBack={dismiss}>
      <SheetFrame {...frame} onClose={dismiss}>
        {body => (
          <ScrollView
            {...body}
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </SheetFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs},
});
