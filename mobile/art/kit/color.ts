import { getRatio, interpolateValue } from './geometry';

/** Every colour that this module takes is six-digit hexadecimal, such as `#3d7a4f`. */
const HEX_COLOR_PATTERN = /#[0-9a-f]{6}\b/gi;
const HIGHLIGHT_COLOR = '#fff0c8';
const SHADOW_COLOR = '#26286c';

function parseColor(color: string): number[] {
  if (!/^#[0-9a-f]{6}$/i.test(color)) {
    throw new Error(`Expected a six-digit hexadecimal color, got ${color}`);
  }
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function formatColor(channels: number[]): string {
  const bytes = channels.map((channel) => Math.round(getRatio(channel, 0, 255) * 255));
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`;
}

export function mixColors(from: string, to: string, ratio: number): string {
  const target = parseColor(to);
  return formatColor(
    parseColor(from).map((channel, index) => interpolateValue(channel, target[index], ratio)),
  );
}

/** Returns the colour at `ratio` along evenly spaced `colors`. */
export function sampleColors(colors: string[], ratio: number): string {
  const position = getRatio(ratio, 0, 1) * (colors.length - 1);
  return mixColors(colors[Math.floor(position)], colors[Math.ceil(position)], position % 1);
}

export function multiplyColors(color: string, filter: string): string {
  const factors = parseColor(filter);
  return formatColor(parseColor(color).map((channel, index) => (channel * factors[index]) / 255));
}

/** Returns `color` in direct light: brighter and warmer. */
export function lightenColor(color: string, amount = 0.25): string {
  const brighter = formatColor(parseColor(color).map((channel) => channel * (1 + amount * 0.7)));
  return mixColors(brighter, HIGHLIGHT_COLOR, amount * 0.4);
}

/** Returns `color` in shadow: darker and cooler. */
export function darkenColor(color: string, amount = 0.25): string {
  return multiplyColors(color, mixColors('#ffffff', SHADOW_COLOR, amount));
}

/** Returns `color` in a notation that haze and ambient light skip, for lamps and lit windows. */
export function toEmissive(color: string): string {
  return `rgb(${parseColor(color).join(',')})`;
}

export function replaceColors(markup: string, replace: (color: string) => string): string {
  return markup.replace(HEX_COLOR_PATTERN, replace);
}
