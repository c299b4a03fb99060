import {useRef} from 'react';
import {useStore} from 'zustand';
import {NARROW_WINDOW} from '../layout';
import {useSize} from '../useSize';
import {Icon} from './controls';
import type {Handset} from './handset';
import {useTownTime} from './useTownTime';

/** A screen's size, how short a low window may make it, and what its bars cover. */
const MODELS = {
  small: {width: 360, height: 640, shortest: 640, top: 24, bottom: 16},
  phone: {width: 384, height: 832, shortest: 760, top: 44, bottom: 22},
  tablet: {width: 1024, height: 768, shortest: 720, top: 26, bottom: 18},
};
export type Model = keyof typeof MODELS;

/** What the bezel, the caption and the gap to the next phone add to a screen. */
const SURROUND = {width: 52, height: 60};

interface Props {
  handsets: Handset[];
  chosen: Handset;
  model: Model;
  onChoose(handset: Handset): void;
}

export function Stage({handsets, chosen, model, onChoose}: Props) {
  const stage = useRef<HTMLElement>(null);
  const room = useSize(stage) ?? {width: innerWidth, height: innerHeight};
  const {width, shortest, ...screen} = MODELS[model];
  const height = Math.floor(
    Math.min(screen.height, Math.max(shortest, room.height - SURROUND.height)),
  );
  const scale = Math.min(
    1,
    room.width / (handsets.length * (width + SURROUND.width)),
    room.height / (height + SURROUND.height),
  );
  const {top, bottom} = matchMedia(NARROW_WINDOW).matches
    ? {top: 0, bottom: 0}
    : screen;

  return (
    <main ref={stage} className="stage">
      <div className={`handsets ${model}`} style={{scale}}>
        {handsets.map(handset => (
          <div
            key={handset.name}
            className="handset"
            data-chosen={handset === chosen}>
            <div className="screen" style={{width, height}}>
              <iframe
                ref={handset.frame}
                title={`Phone ${handset.name}`}
                src={handset.address}
                data-top={top}
                data-bottom={bottom}
                onLoad={({currentTarget}) =>
                  currentTarget.contentWindow?.addEventListener(
                    'pointerdown',
                    () => onChoose(handset),
                    {capture: true},
                  )
                }
              />
              <StatusBar handset={handset} height={top} />
              <div className="home-bar" style={{height: bottom}} />
            </div>
            {handsets.length > 1 && (
              <button
                className={handset === chosen ? 'primary' : undefined}
                aria-pressed={handset === chosen}
                onClick={() => onChoose(handset)}>
                Phone {handset.name}
              </button>
            )}
          </div>
        ))}
      </div>
    </main>
  );
}

function StatusBar({handset, height}: {handset: Handset; height: number}) {
  const {hasSignal, clockOffsetMs} = useStore(handset.conditions);
  const time = useTownTime(clockOffsetMs);
  return (
    <div className="status-bar" style={{height}} aria-hidden>
      <span>{time.format('h:mm')}</span>
      <Icon name={hasSignal ? 'signal' : 'plane'} />
      <Icon name="battery-three-quarters" />
    </div>
  );
}
