export type Random = {
  /** Returns a number in [min, max). */
  between: (min: number, max: number) => number;
  chance: (probability: number) => boolean;
  pick: <Item>(items: readonly Item[]) => Item;
};

/** Returns the 32-bit FNV-1a hash of `text`. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (const character of text) {
    hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  }
  return hash >>> 0;
}

/** Returns a SplitMix32 generator: equal seeds give equal sequences. */
export function createRandom(seed: string): Random {
  let state = hashText(seed);
  const between = (min: number, max: number): number => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return min + (((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32) * (max - min);
  };
  return {
    between,
    chance: (probability) => between(0, 1) < probability,
    pick: (items) => items[Math.floor(between(0, items.length))],
  };
}

/** Returns smooth noise in about [-1, 1], whose features are about `wavelength` units apart. */
export function createNoise(random: Random, wavelength: number): (x: number, y: number) => number {
  const waves = [0, 1, 2, 3, 4].map((index) => {
    const angle = index * 1.26 + random.between(0, 0.9);
    const frequency = (random.between(0.6, 1.5) * 2 * Math.PI) / wavelength;
    return {
      frequencyX: Math.cos(angle) * frequency,
      frequencyY: Math.sin(angle) * frequency,
      phase: random.between(0, 2 * Math.PI),
    };
  });
  return (x, y) =>
    waves.reduce(
      (sum, wave) => sum + Math.sin(x * wave.frequencyX + y * wave.frequencyY + wave.phase),
      0,
    ) / 3;
}
