import {useEffect, useState, type RefObject} from 'react';

export interface Size {
  width: number;
  height: number;
}

/** An element's size. While it is hidden, the last size that it had. */
export function useSize(element: RefObject<Element | null>) {
  const [size, setSize] = useState<Size>();
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      const {width = 0, height = 0} = entry?.contentRect ?? {};
      if (width > 0 && height > 0) {
        setSize({width, height});
      }
    });
    if (element.current) {
      observer.observe(element.current);
    }
    return () => observer.disconnect();
  }, [element]);
  return size;
}
