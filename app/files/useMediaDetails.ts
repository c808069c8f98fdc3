import { useEffect, useState } from 'react';
import type { MediaDetails } from '../../device/device';
import { mimeTypeOf } from '../../domain/fileKind';
import { useServices } from '../hooks/useServices';

/** A row that scrolls past sooner than this never has its file opened. */
const DWELL_MS = 150;

/** Null until known, and for a file that cannot be read: its row is whole without them. */
export function useMediaDetails(location: string | null, name: string): MediaDetails | null {
  const { viewer } = useServices().device;
  const [known, setKnown] = useState<{ location: string; details: MediaDetails }>();
  useEffect(() => {
    if (!location) return;
    const timer = setTimeout(() => {
      viewer.mediaDetails(location, mimeTypeOf(name)).then(
        (details) => setKnown({ location, details }),
        () => {},
      );
    }, DWELL_MS);
    return () => clearTimeout(timer);
  }, [viewer, location, name]);
  return known?.location === location ? known.details : null;
}
