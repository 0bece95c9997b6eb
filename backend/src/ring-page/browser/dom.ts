type ElementClass<T> = new () => T;

/** Returns the element with `id`, or null if this variant of the page has none. */
export function findElement<T extends HTMLElement>(id: string, type: ElementClass<T>): T | null {
  const element = document.getElementById(id);
  return element instanceof type ? element : null;
}

export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`No element has the id "${id}".`);
  return element;
}

export function setVisible(id: string, isVisible: boolean): void {
  getElement(id).hidden = !isVisible;
}
