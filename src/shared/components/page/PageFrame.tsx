import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {NavigationContext} from '@react-navigation/native';
import {useContext, useState, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, sizes, spacing} from '@shared/constants/theme';
import {ActionButton} from '../buttons/ActionButton';
import type {Action} from '../buttons/Button';
import {PageHeader} from './PageHeader';

const SHORT_BELOW = 400;

export interface PageOptions {
  /** Without one, the page has no header. */
  title?: string;
  subtitle?: string;
  /** By default, a pushed screen goes back and a tab has no arrow. */
  onBack?: () => void;
  right?: ReactNode;
  /** Stays under the header: a search field, filters, progress. */
  toolbar?: ReactNode;
  /** The toolbar leaves a page that the keyboard, or a phone on its side, makes short. */
  toolbarYields?: boolean;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** The round button. */
  action?: Action;
  wide?: boolean;
}

type ScrollProps = Pick<
  ScrollViewProps,
  | 'contentContainerStyle'
  | 'keyboardShouldPersistTaps'
  | 'tabIndex'
  | 'onScroll'
>;

interface PageFrameProps extends PageOptions {
  children: (scroll: ScrollProps, bottomInset: number) => ReactNode;
}

export function PageFrame({
  title,
  subtitle,
  onBack,
  right,
  toolbar,
  toolbarYields,
  footer,
  action,
  wide,
  children,
}: PageFrameProps) {
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  // Read once, since it also turns true when another screen covers this one.
  const [pushed] = useState(() => !inTab && navigation?.canGoBack());
  const goBack = onBack ?? (pushed ? navigation?.goBack : undefined);
  const [isShort, setIsShort] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasToolbar = Boolean(toolbar) && !(toolbarYields && isShort);

  const homeBar = inTab ? 0 : insets.bottom;
  const bottomInset = footer ? 0 : homeBar;
  const actionRoom = action ? sizes.actionButton + spacing.lg : 0;
  const column = [styles.column, wide && styles.wide];

  return (
    // Android's edge-to-edge window is not resized for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBar}
      style={[
        styles.page,
        {paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      <View
        style={styles.body}
        onLayout={({nativeEvent: {layout}}) =>
          setIsShort(layout.height > 0 && layout.height < SHORT_BELOW)
        }>
        {title === undefined ? (
          <View style={{height: insets.top}} />
        ) : (
          <PageHeader
            title={title}
            subtitle={subtitle}
            brief={isShort}
            onBack={goBack}
            right={right}
          />
        )}
        {hasToolbar && (
          <View style={[styles.edge, isScrolled && styles.edgeShown]}>
            <View style={[column, styles.toolbar]}>{toolbar}</View>
          </View>
        )}
        <View style={styles.body}>
          {children(
            {
              keyboardShouldPersistTaps: 'handled',
              tabIndex: 0,
              ...(hasToolbar && {
                onScroll: ({nativeEvent}) =>
                  setIsScrolled(nativeEvent.contentOffset.y > spacing.sm),
              }),
              contentContainerStyle: [
                column,
                styles.content,
                hasToolbar && styles.underToolbar,
                {paddingBottom: spacing.xl + bottomInset + actionRoom},
              ],
            },
            bottomInset,
          )}
          {action && (
            <View style={[styles.action, {marginBottom: bottomInset}]}>
              <ActionButton {...action} />
            </View>
          )}
        </View>
        {footer ? (
          <View style={[styles.footer, {paddingBottom: homeBar}]}>
            <View style={[styles.column, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  column: {alignSelf: 'center', width: '100%', maxWidth: sizes.content},
  wide: {maxWidth: sizes.wideContent},
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  edge: {borderBottomWidth: 1, borderBottomColor: colors.clear},
  edgeShown: {borderBottomColor: colors.border},
  body: {flex: 1},
  content: {flexGrow: 1, padding: spacing.lg},
  underToolbar: {paddingTop: spacing.sm},
  action: {position: 'absolute', right: spacing.lg, bottom: spacing.lg},
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
