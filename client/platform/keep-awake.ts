import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

// Browsers refuse in battery saver or a hidden tab; the screen then dims as usual.
const ignore = () => {};

export function useScreenAwake(active: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return;
    const held = activateKeepAwakeAsync(tag);
    held.catch(ignore);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore);
  }, [active, tag]);
}
