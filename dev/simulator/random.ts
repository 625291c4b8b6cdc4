const UINT32_COUNT = 2 ** 32;

export interface Random {
  /** Uniform in [`min`, `max`). */
  drawUniform: (min: number, max: number) => number;
  /** Normal, with a mean of 0. */
  drawNormal: (standardDeviation: number) => number;
  drawItem: <Item>(items: readonly Item[]) => Item;
}

/** A SplitMix32 generator. Adjacent values of `seed` yield unrelated sequences. */
export function createRandom(seed: number): Random {
  let state = seed | 0;

  function drawFraction(): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / UINT32_COUNT;
  }

  return {
    drawUniform: (min, max) => min + (max - min) * drawFraction(),
    drawNormal(standardDeviation) {
      const radius = Math.sqrt(-2 * Math.log(1 - drawFraction()));
      return standardDeviation * radius * Math.cos(2 * Math.PI * drawFraction());
    },
    drawItem: (items) => items[Math.floor(items.length * drawFraction())],
  };
}
