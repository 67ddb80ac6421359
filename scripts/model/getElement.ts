/** Returns `elements[index]`, and throws where plain indexing would give `undefined`. */
export function getElement<Element>(
  elements: ArrayLike<Element>,
  index: number,
): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(
      `index must be between 0 and ${elements.length - 1}, got ${index}`,
    );
  }
  return element;
}
