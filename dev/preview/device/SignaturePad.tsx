import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type PointerEvent,
} from 'react';
import type {SignaturePadProps} from '@core/device/views';
import {resetCanvas, toBase64} from '../canvas';
import {useSize} from '../useSize';

const INK_WIDTH = 2.5;

const spotOf = ({nativeEvent}: PointerEvent) =>
  `${nativeEvent.offsetX} ${nativeEvent.offsetY}`;

export function SignaturePad({
  ref,
  label,
  inkColor,
  onStroke,
}: SignaturePadProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const size = useSize(canvas);
  const isPenDown = useRef(false);
  // The drawing so far, as an SVG path.
  const [ink, setInk] = useState('');

  useEffect(() => {
    if (canvas.current && size) {
      const context = resetCanvas(canvas.current, size);
      context.strokeStyle = inkColor;
      context.lineWidth = INK_WIDTH;
      context.stroke(new Path2D(ink));
    }
  }, [ink, inkColor, size]);

  useImperativeHandle(ref, () => ({
    clear: () => setInk(''),
    read: async () =>
      ink && canvas.current ? toBase64(canvas.current, 'image/png') : undefined,
  }));

  function lowerPen(event: PointerEvent) {
    const spot = spotOf(event);
    event.currentTarget.setPointerCapture(event.pointerId);
    isPenDown.current = true;
    setInk(drawn => `${drawn}M${spot}h0.1`);
  }

  function movePen(event: PointerEvent) {
    if (isPenDown.current) {
      const spot = spotOf(event);
      setInk(drawn => `${drawn}L${spot}`);
    }
  }

  function liftPen() {
    if (isPenDown.current) {
      isPenDown.current = false;
      onStroke();
    }
  }

  return (
    <canvas
      ref={canvas}
      className="signature-pad"
      role="img"
      aria-label={label}
      onPointerDown={lowerPen}
      onPointerMove={movePen}
      onPointerUp={liftPen}
      onPointerCancel={liftPen}
    />
  );
}
