import {useLayoutEffect, useRef, useState} from 'react';
import type {Point} from '@vereda/domain/records/values';
import type {MapProps} from '@core/device/views';
import {useSize, type Size} from '../useSize';
import {drawMap} from './draw';
import {useGestures} from './useGestures';
import {
  drag,
  fit,
  fromPixel,
  project,
  toDegrees,
  toPixel,
  unproject,
  type Viewport,
} from './viewport';
import './map.css';

export function StreetMap(props: MapProps) {
  const element = useRef<HTMLDivElement>(null);
  const size = useSize(element);
  return (
    <div ref={element} className="map" role="group" aria-label={props.label}>
      {size && <FramedMap key={props.frame.key} {...props} size={size} />}
    </div>
  );
}

function FramedMap({
  markers,
  lines = [],
  frame,
  insets,
  onPress,
  onZoom,
  size,
}: MapProps & {size: Size}) {
  const element = useRef<HTMLDivElement>(null);
  const canvas = useRef<HTMLCanvasElement>(null);
  const [framedPoints] = useState(frame.points);
  const [moved, setMoved] = useState<Viewport>();
  const view = moved ?? fit(framedPoints, size, insets);

  const onDrag = (move: Parameters<typeof drag>[2]) =>
    setMoved(last => drag(last ?? view, size, move));
  const gestures = useGestures(element, {
    onDrag,
    onTap: pixel => onPress?.(unproject(fromPixel(pixel, view, size))),
  });

  const {x, y, scale} = view;
  useLayoutEffect(() => {
    if (canvas.current) {
      drawMap(canvas.current, {x, y, scale}, size);
    }
  }, [x, y, scale, size]);
  useLayoutEffect(() => {
    onZoom?.(toDegrees(scale));
  }, [onZoom, scale]);

  const place = (point: Point) => toPixel(project(point), view, size);
  const middle = {
    x: size.width / 2,
    y: (size.height + (insets?.top ?? 0) - (insets?.bottom ?? 0)) / 2,
  };
  const zoomBy = (zoom: number) => onDrag({from: middle, to: middle, zoom});

  return (
    <div ref={element}>
      <canvas ref={canvas} {...gestures} />
      <svg aria-hidden>
        {lines.map(line => (
          <polyline
            key={line.id}
            points={line.points
              .map(place)
              .map(pixel => `${pixel.x},${pixel.y}`)
              .join(' ')}
            stroke={line.color}
            strokeDasharray={line.dashed ? '2 9' : undefined}
          />
        ))}
      </svg>
      {markers.map(marker => {
        const {x: left, y: top} = place(marker);
        const Pin = marker.onPress ? 'button' : 'div';
        return (
          <Pin
            key={marker.id}
            className="map-marker"
            role={marker.onPress ? undefined : 'img'}
            aria-label={marker.label}
            style={{left, top}}
            onClick={() => marker.onPress?.()}>
            {marker.view}
          </Pin>
        );
      })}
      <div className="map-zoom" style={{top: middle.y}}>
        <button aria-label="Zoom in" onClick={() => zoomBy(2)} />
        <button aria-label="Zoom out" onClick={() => zoomBy(0.5)} />
      </div>
    </div>
  );
}
