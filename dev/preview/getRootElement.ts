export function getRootElement(): HTMLElement {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error(`${location.pathname} has no element with the id root`);
  }
  return rootElement;
}
