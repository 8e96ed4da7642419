export function splitIntoChunks<Element>(
  elements: readonly Element[],
  chunkSize: number,
): Element[][] {
  const chunks: Element[][] = [];
  for (let start = 0; start < elements.length; start += chunkSize) {
    chunks.push(elements.slice(start, start + chunkSize));
  }
  return chunks;
}

/** Groups keep the order in which their keys first occur. */
export function groupBy<Element, Key>(
  elements: readonly Element[],
  getKey: (element: Element) => Key,
): Map<Key, Element[]> {
  const groups = new Map<Key, Element[]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) {
      group.push(element);
    } else {
      groups.set(key, [element]);
    }
  }
  return groups;
}

export function moveElement<Element>(
  elements: readonly Element[],
  fromIndex: number,
  toIndex: number,
): Element[] {
  const result = [...elements];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
