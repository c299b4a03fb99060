import {FOOTPATH, HILL, SUN} from '@shared/constants/mark';
import {colors, tones} from '@shared/constants/theme';

// Phones cut icons to their own shapes, so these run on past the mark's edges.
const WIDE_HILL = `${HILL}M-16 50L0 36L64 31L80 43V80H-16Z`;
const LONG_FOOTPATH = `${FOOTPATH}M15 64H39L30 80H1Z`;

// An Android adaptive icon shows the middle two thirds of its layers.
const ADAPTIVE_MARGIN = 16;

const svg = (shapes: string, margin = 0) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${64 + 2 * margin} ${64 + 2 * margin}">${shapes}</svg>`;

const sun = (fill: string) =>
  `<circle cx="${SUN.cx}" cy="${SUN.cy}" r="${SUN.r}" fill="${fill}"/>`;

const sky = (corner: number) =>
  `<rect width="64" height="64" rx="${corner}" fill="${colors.primary}"/>`;

const landscape = (hill: string, footpath: string) => `
  ${sun(tones.warning.tint)}
  <path d="${hill}" fill="${colors.primaryDeep}"/>
  <path d="${footpath}" fill="${colors.onPrimary}"/>`;

const silhouette = (hill: string, footpath: string) => `
  ${sun('white')}
  <mask id="cut"><path d="${hill}" fill="white"/><path d="${footpath}"/></mask>
  <path d="${hill}" fill="white" mask="url(#cut)"/>`;

export const art = {
  mark: svg(sky(15) + landscape(HILL, FOOTPATH)),
  square: svg(sky(0) + landscape(WIDE_HILL, LONG_FOOTPATH)),
  adaptive: svg(landscape(WIDE_HILL, LONG_FOOTPATH), ADAPTIVE_MARGIN),
  themed: svg(silhouette(WIDE_HILL, LONG_FOOTPATH), ADAPTIVE_MARGIN),
  notification: svg(silhouette(HILL, FOOTPATH), 6),
};
