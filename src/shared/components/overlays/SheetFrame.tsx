import BottomSheet from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  useWindowDimensions,
  type ScrollViewProps,
} from 'react-native';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, sizes, spacing} from '@shared/constants/theme';
import {useMeasure} from '@shared/hooks/useMeasure';
import {AppText} from '../base/AppText';
import {Row} from '../base/layout';
import {IconButton} from '../buttons/IconButton';
import {LAYER_MOTION_MS, LeavingContext} from './layers';
import {Scrim} from './Scrim';
import {Grabber, SHEET_SURFACE} from './sheetParts';
import {InSheetContext} from './uiContext';

const MOTION = {duration: LAYER_MOTION_MS, easing: Easing.out(Easing.cubic)};
const UNMEASURED_BODY = 240;

// The library remounts a handle whose component changes, so one fixed
// component draws whichever header it is given.
const HeaderContext = createContext<ReactNode>(null);
const Handle = () => useContext(HeaderContext);

type BodyProps = Pick<
  ScrollViewProps,
  'onContentSizeChange' | 'keyboardShouldPersistTaps'
>;

interface SheetFrameProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  tall?: boolean;
  /** Draws the scrolling body, whose content decides the sheet's height. */
  children: (body: BodyProps) => ReactNode;
}

export function SheetFrame({
  title,
  onClose,
  footer,
  tall,
  children,
}: SheetFrameProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const leaving = useContext(LeavingContext);
  const sheet = useRef<BottomSheet>(null);
  const [header, measureHeader] = useMeasure();
  const [foot, measureFoot] = useMeasure();
  const [bodyHeight, setBodyHeight] = useState(UNMEASURED_BODY);
  const [swipes, setSwipes] = useState(0);

  const topInset = insets.top + spacing.xl;
  const wanted = Math.ceil(header.height + bodyHeight + foot.height);
  const height = tall || wanted >= window.height - topInset ? '100%' : wanted;
  const snapPoints = useMemo(() => [height], [height]);
  const margin = Math.max(0, (window.width - sizes.content) / 2);

  // A sheet that was swiped away comes back if its owner keeps it open.
  useEffect(() => {
    if (leaving) {
      sheet.current?.forceClose();
    } else if (swipes > 0) {
      sheet.current?.expand();
    }
  }, [leaving, swipes]);

  function handleSlidOut() {
    if (!leaving) {
      setSwipes(count => count + 1);
      onClose();
    }
  }

  return (
    <View
      role="dialog"
      aria-modal={!leaving}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}>
      <Scrim onPress={onClose} />
      <HeaderContext
        value={
          <View onLayout={measureHeader}>
            <Grabber />
            <Row justify="space-between" style={styles.header}>
              <AppText
                role="heading"
                variant="header"
                numberOfLines={4}
                maxFontSizeMultiplier={1.3}
                style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={t('actions.close')}
                onPress={onClose}
              />
            </Row>
          </View>
        }>
        <BottomSheet
          {...SHEET_SURFACE}
          ref={sheet}
          snapPoints={snapPoints}
          topInset={topInset}
          animationConfigs={MOTION}
          handleComponent={Handle}
          enablePanDownToClose
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          onClose={handleSlidOut}
          style={{marginHorizontal: margin}}>
          <InSheetContext value>
            <View style={styles.body}>
              {children({
                keyboardShouldPersistTaps: 'handled',
                onContentSizeChange: (_, content) => setBodyHeight(content),
              })}
            </View>
            <View onLayout={measureFoot}>
              {footer ? <View style={styles.footer}>{footer}</View> : null}
              <View style={{height: insets.bottom}} />
            </View>
          </InSheetContext>
        </BottomSheet>
      </HeaderContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  title: {paddingVertical: spacing.sm},
  body: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
