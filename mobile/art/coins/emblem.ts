/** Emblems are layers of relief, back to front, within 100 units of the coin's centre. */

export type EmblemLayer = {
  path: string;
  /** Raised metal, a cut into the layers below, or raised enamel of the given colour. */
  finish: 'metal' | 'cut' | { color: string };
  /** When set, `path` is stroked instead of filled. */
  strokeWidth?: number;
  transform?: string;
};

export type CoinDesign = { enamelColor: string; emblem: EmblemLayer[] };

/** Coin designs by coin id. */
export type CoinDesigns = Record<string, CoinDesign>;

export function raisePath(path: string, strokeWidth?: number): EmblemLayer {
  return { path, finish: 'metal', strokeWidth };
}

export function cutPath(path: string, strokeWidth?: number): EmblemLayer {
  return { path, finish: 'cut', strokeWidth };
}

export function inlayPath(color: string, path: string, strokeWidth?: number): EmblemLayer {
  return { path, finish: { color }, strokeWidth };
}

export function transformLayers(transform: string, layers: EmblemLayer[]): EmblemLayer[] {
  return layers.map((layer) => ({ ...layer, transform: `${transform} ${layer.transform ?? ''}` }));
}

/** Returns `layers` followed by their reflection in the vertical axis. */
export function mirrorLayers(layers: EmblemLayer[]): EmblemLayer[] {
  return [...layers, ...transformLayers('scale(-1 1)', layers)];
}
