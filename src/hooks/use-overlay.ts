import { createContext, type ReactElement } from 'react';

import { useRequiredContext } from '@/store/use-required-context';

type OverlaySetter = (overlay: ReactElement | null) => void;

export const OverlayContext = createContext<OverlaySetter | null>(null);

interface OverlayControls {
  /** Shows a sheet or dialog above every screen, in place of the current one. */
  setOverlay: OverlaySetter;
  /** Shows an overlay until it calls `closeOverlay`, and resolves to the value that it passed. */
  requestValue: <Value>(
    renderOverlay: (closeOverlay: (value?: Value) => void) => ReactElement,
  ) => Promise<Value | undefined>;
}

export function useOverlay(): OverlayControls {
  const setOverlay = useRequiredContext(OverlayContext, 'OverlayContext');
  return {
    setOverlay,
    requestValue: (renderOverlay) =>
      new Promise((resolve) => {
        setOverlay(
          renderOverlay((value) => {
            setOverlay(null);
            resolve(value);
          }),
        );
      }),
  };
}
