import { useRef } from 'react';

interface MapLoadHandlers {
  onDidFinishLoadingStyle: () => void;
  onMapLoadingError: () => void;
  onMapIdle: () => void;
}

/**
 * Mapbox reports each failed tile but no recovery, so a map with a style counts as available
 * again when it next becomes idle without an error.
 */
export function useMapLoadHandlers(
  onAvailabilityChange: (isAvailable: boolean) => void,
): MapLoadHandlers {
  const hasStyle = useRef(false);
  const hasErrorSinceIdle = useRef(false);

  return {
    onDidFinishLoadingStyle: () => {
      hasStyle.current = true;
      onAvailabilityChange(true);
    },
    onMapLoadingError: () => {
      hasErrorSinceIdle.current = true;
      onAvailabilityChange(false);
    },
    onMapIdle: () => {
      if (hasStyle.current && !hasErrorSinceIdle.current) {
        onAvailabilityChange(true);
      }
      hasErrorSinceIdle.current = false;
    },
  };
}
