export type Tuple = (number | string | boolean)[];

/** Compares left to right: strings by code unit, false before true, a prefix before the whole. */
export function compareTuples(left: Tuple, right: Tuple): number {
  for (let index = 0; index < Math.min(left.length, right.length); index += 1) {
    if (left[index] !== right[index]) {
      return left[index] < right[index] ? -1 : 1;
    }
  }
  return left.length - right.length;
}
