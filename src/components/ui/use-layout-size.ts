import { useCallback, useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';

import type { Size } from '../../lib/geometry';

/** Returns a view's size and its `onLayout` handler. The window's size is used until layout. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is covered by another one can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, handleLayout];
}
