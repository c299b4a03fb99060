import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {colors, spacing} from '@shared/constants/theme';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import {Grabber, SHEET_SURFACE} from '../overlays/sheetParts';

const SIDE_PANEL_WIDTH = 360;

const ExpandedContext = createContext(false);

function Handle() {
  const {t} = useTranslation();
  const {expand, collapse} = useBottomSheet();
  const expanded = useContext(ExpandedContext);
  return (
    <Pressable
      // A new button at each height, so that the end of a drag is no press.
      key={String(expanded)}
      role="button"
      aria-label={t(expanded ? 'sheet.collapse' : 'sheet.expand')}
      hitSlop={spacing.sm}
      onPress={() => (expanded ? collapse() : expand())}
      style={styles.handle}>
      <Grabber />
    </Pressable>
  );
}

interface MapSheetProps {
  /** Draws the map, given how much of its foot the resting sheet covers. */
  renderMap: (covered: number) => ReactNode;
  /** The sheet's height at rest. */
  peek?: number;
  children: ReactNode;
}

/**
 * A map under a sheet that never closes; on a tablet or a phone on its side, beside a
 * panel. Turning the device mounts the children anew, so the screen holds their state.
 */
export function MapSheet({renderMap, peek = 220, children}: MapSheetProps) {
  const {width, height} = useWindowDimensions();
  const hasPanel = useIsTablet() || width > height;
  const [expanded, setExpanded] = useState(false);
  const list = useRef<BottomSheetScrollViewMethods>(null);
  const snapPoints = useMemo(() => [peek, '100%'], [peek]);
  // The sheet comes back at rest.
  if (hasPanel && expanded) {
    setExpanded(false);
  }

  function settleAt(index: number) {
    setExpanded(index > 0);
    // A resting sheet does not scroll, and its main actions are at its head.
    if (index === 0) {
      list.current?.scrollTo({y: 0, animated: false});
    }
  }

  return (
    <View style={styles.split}>
      <View style={styles.map}>{renderMap(hasPanel ? 0 : peek)}</View>
      {hasPanel ? (
        <View style={styles.panel}>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[styles.content, styles.panelContent]}>
            {children}
          </ScrollView>
        </View>
      ) : (
        <ExpandedContext value={expanded}>
          <BottomSheet
            {...SHEET_SURFACE}
            snapPoints={snapPoints}
            animateOnMount={false}
            handleComponent={Handle}
            onChange={settleAt}>
            <BottomSheetScrollView
              ref={list}
              tabIndex={0}
              contentContainerStyle={styles.content}>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </ExpandedContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: {flex: 1, flexDirection: 'row', overflow: 'hidden'},
  map: {flex: 1},
  panel: {
    width: SIDE_PANEL_WIDTH,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.card,
  },
  panelContent: {paddingTop: spacing.lg},
  handle: {height: 28, paddingTop: spacing.xxs},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
