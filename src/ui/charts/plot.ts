import type { Domain } from './ticks';

export const CHART_HEIGHT = 180;
export const LABEL_FONT_SIZE = 11;
/** The mean width of a label's character, in dp. */
export const LABEL_CHARACTER_WIDTH = 6.3;

/** The geometry of a chart. `victoryProps` make a Victory component draw into the same area. */
export interface Plot {
  left: number;
  right: number;
  bottom: number;
  toX: (value: number) => number;
  toY: (value: number) => number;
  victoryProps: {
    standalone: false;
    width: number;
    height: number;
    domain: { x: Domain; y: Domain };
    padding: { left: number; right: number; top: number; bottom: number };
  };
}

export function createPlot(width: number, left: number, domain: { x: Domain; y: Domain }): Plot {
  const padding = { left, right: 4, top: 20, bottom: 22 };
  const right = width - padding.right;
  const bottom = CHART_HEIGHT - padding.bottom;
  return {
    left,
    right,
    bottom,
    toX: (value) => left + getFraction(value, domain.x) * (right - left),
    toY: (value) => bottom - getFraction(value, domain.y) * (bottom - padding.top),
    victoryProps: { standalone: false, width, height: CHART_HEIGHT, domain, padding },
  };
}

function getFraction(value: number, [start, end]: Domain): number {
  return (value - start) / (end - start);
}
