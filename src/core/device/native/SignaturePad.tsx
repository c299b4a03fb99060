import {useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import SignatureCanvas, {
  type SignatureViewProps,
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import type {SignaturePadProps} from '../views';

const BARE_PAD = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none;
    box-shadow: none;
    background: transparent;
  }
  .m-signature-pad--footer { display: none; }
`;

// Lets the screen's own signing line show through.
const SEE_THROUGH = 'transparent';

// `originWhitelist` stays open, since what it refuses goes to the phone's browser.
const CONFINED: SignatureViewProps['webviewProps'] = {
  cacheEnabled: false,
  incognito: true,
  domStorageEnabled: false,
  onShouldStartLoadWithRequest: ({url}) => url === 'about:blank',
};

export function SignaturePad({
  ref,
  label,
  inkColor,
  onStroke,
}: SignaturePadProps) {
  const canvas = useRef<SignatureViewRef>(null);
  const hasInk = useRef(false);
  const readers = useRef<((png?: string) => void)[]>([]);

  useImperativeHandle(ref, () => ({
    clear() {
      hasInk.current = false;
      canvas.current?.clearSignature();
    },
    // A page that is still loading would never answer, and holds no ink.
    read: async () =>
      hasInk.current
        ? new Promise(resolve => {
            readers.current.push(resolve);
            canvas.current?.readSignature();
          })
        : undefined,
  }));

  const answer = (png?: string) =>
    readers.current.splice(0).forEach(resolve => resolve(png));

  return (
    <View accessibilityLabel={label} style={styles.pad}>
      <SignatureCanvas
        ref={canvas}
        imageType="image/png"
        penColor={inkColor}
        minWidth={1}
        maxWidth={3}
        nestedScrollEnabled
        webStyle={BARE_PAD}
        webviewContainerStyle={styles.page}
        webviewProps={CONFINED}
        onEnd={() => {
          hasInk.current = true;
          onStroke();
        }}
        onOK={dataUrl => answer(dataUrl.split(',')[1])}
        onEmpty={() => answer()}
        onLoadEnd={() => answer()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {flex: 1},
  page: {backgroundColor: SEE_THROUGH},
});
