import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** A view's size, zero until it is laid out, and the `onLayout` that reads it. */
export function useMeasure() {
  const [size, setSize] = useState({width: 0, height: 0});

  const onLayout = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    // A covered screen reports no size, and comes back as it was.
    if (width > 0) {
      setSize({width, height});
    }
  }, []);

  return [size, onLayout] as const;
}
