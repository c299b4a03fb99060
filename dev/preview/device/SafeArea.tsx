import {useMemo, type PropsWithChildren} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

/** The frame around a phone says what its status bar and home bar cover. */
export function SafeArea({children}: PropsWithChildren) {
  const {width, height} = useWindowDimensions();
  const top = Number(window.frameElement?.getAttribute('data-top') ?? 0);
  const bottom = Number(window.frameElement?.getAttribute('data-bottom') ?? 0);
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  const insets = useMemo(
    () => ({top, bottom, left: 0, right: 0}),
    [top, bottom],
  );
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
