import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {LAYER_MOTION_MS, LeavingContext, type Layer} from './layers';
import {useUi} from './uiContext';

export function LayerHost({children}: {children: ReactNode}) {
  const {layers, remove} = useStore(useUi().layers);
  const top = layers.filter(layer => !layer.leaving).pop();

  return (
    <>
      <View
        aria-hidden={top !== undefined}
        collapsable={false}
        style={styles.app}>
        {children}
      </View>
      {layers.map(layer => (
        <LayerView
          key={layer.id}
          {...layer}
          covered={layer !== top}
          onGone={remove}
        />
      ))}
    </>
  );
}

interface LayerViewProps extends Layer {
  covered: boolean;
  onGone: (id: string) => void;
}

function LayerView({id, content, leaving, covered, onGone}: LayerViewProps) {
  useEffect(() => {
    if (leaving) {
      const timer = setTimeout(() => onGone(id), LAYER_MOTION_MS);
      return () => clearTimeout(timer);
    }
  }, [id, leaving, onGone]);

  return (
    <View aria-hidden={covered} collapsable={false} style={styles.layer}>
      <LeavingContext value={leaving}>{content}</LeavingContext>
      {/* Swallows the second half of a double tap on Save. */}
      {leaving && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  app: {flex: 1},
  layer: {position: 'absolute', inset: 0, overflow: 'hidden'},
});
