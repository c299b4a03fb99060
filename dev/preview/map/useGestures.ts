import {
  useEffect,
  useEffectEvent,
  useRef,
  type PointerEvent,
  type RefObject,
} from 'react';
import type {Spot} from './viewport';

const TAP_SLOP_PX = 5;
const WHEEL_PX_PER_DOUBLING = 240;

interface Handlers {
  onDrag(move: {from: Spot; to: Spot; zoom: number}): void;
  onTap(pixel: Spot): void;
}

const gap = (a: Spot, b: Spot) => Math.hypot(a.x - b.x, a.y - b.y);
const between = (a: Spot, b: Spot) => ({
  x: (a.x + b.x) / 2,
  y: (a.y + b.y) / 2,
});

/** Pan, pinch, wheel and tap. Spread the result over the map's surface. */
export function useGestures(
  map: RefObject<HTMLElement | null>,
  {onDrag, onTap}: Handlers,
) {
  const fingers = useRef(new Map<number, Spot>());
  const tapStart = useRef<Spot>(undefined);

  function pixelOf(event: {clientX: number; clientY: number}): Spot {
    const {left = 0, top = 0} = map.current?.getBoundingClientRect() ?? {};
    return {x: event.clientX - left, y: event.clientY - top};
  }

  const onWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const pixel = pixelOf(event);
    const zoom = 2 ** (-event.deltaY / WHEEL_PX_PER_DOUBLING);
    onDrag({from: pixel, to: pixel, zoom});
  });

  // React's own wheel listener is passive, so it cannot keep the page still.
  useEffect(() => {
    const element = map.current;
    element?.addEventListener('wheel', onWheel, {passive: false});
    return () => element?.removeEventListener('wheel', onWheel);
  }, [map]);

  return {
    onPointerDown(event: PointerEvent) {
      event.currentTarget.setPointerCapture(event.pointerId);
      fingers.current.set(event.pointerId, pixelOf(event));
      tapStart.current = fingers.current.size > 1 ? undefined : pixelOf(event);
    },
    onPointerMove(event: PointerEvent) {
      const from = fingers.current.get(event.pointerId);
      const to = pixelOf(event);
      if (!from || (tapStart.current && gap(from, to) < TAP_SLOP_PX)) {
        return;
      }
      const other = [...fingers.current.values()].find(spot => spot !== from);
      tapStart.current = undefined;
      fingers.current.set(event.pointerId, to);
      onDrag(
        other
          ? {
              from: between(from, other),
              to: between(to, other),
              zoom: (gap(to, other) + 1) / (gap(from, other) + 1),
            }
          : {from, to, zoom: 1},
      );
    },
    onPointerUp() {
      if (tapStart.current) {
        onTap(tapStart.current);
      }
    },
    onLostPointerCapture(event: PointerEvent) {
      fingers.current.delete(event.pointerId);
      tapStart.current = undefined;
    },
  };
}
