export interface Drag {
  fromIndex: number;
  toIndex: number;
  /** The dragged row's height plus the gap. */
  pitch: number;
}

/** The dragged row passes a neighbor once it has covered half of that row's pitch. */
export function findDropIndex(
  pitches: number[],
  fromIndex: number,
  translationY: number,
): number {
  const step = translationY < 0 ? -1 : 1;
  let remainingDistance = Math.abs(translationY);
  let index = fromIndex;
  while (
    index + step >= 0 &&
    index + step < pitches.length &&
    remainingDistance > pitches[index + step] / 2
  ) {
    index += step;
    remainingDistance -= pitches[index];
  }
  return index;
}

/** Returns how far the row at `index` moves to make room for the dragged one. */
export function getRowShift(
  {fromIndex, toIndex, pitch}: Drag,
  index: number,
): number {
  if (index > fromIndex && index <= toIndex) {
    return -pitch;
  }
  return index < fromIndex && index >= toIndex ? pitch : 0;
}
