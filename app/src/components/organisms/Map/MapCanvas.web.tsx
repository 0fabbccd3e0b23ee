import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import type { CanvasProps } from './types';

/** The engine is a megabyte of script, so it loads with the first map. */
export function MapCanvas(props: CanvasProps): ReactElement | null {
  const [Engine, setEngine] = useState<ComponentType<CanvasProps>>();
  const { onFail } = props;
  useEffect(() => {
    import('./web/LibreCanvas').then(
      ({ LibreCanvas }) => setEngine(() => LibreCanvas),
      onFail
    );
  }, [onFail]);
  return Engine ? <Engine {...props} /> : null;
}
