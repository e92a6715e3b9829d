import type { ComponentType, ReactElement } from 'react';

/** Returns a component that fills its parent with `canvas`, mirrored and cropped to cover it. */
export function createPreview(canvas: HTMLCanvasElement): ComponentType {
  canvas.style.cssText =
    'display: block; width: 100%; height: 100%; object-fit: cover; scale: -1 1';

  function attachCanvas(container: HTMLDivElement | null): void {
    container?.append(canvas);
  }

  return function Preview(): ReactElement {
    return <div ref={attachCanvas} style={{ position: 'absolute', inset: 0 }} />;
  };
}
