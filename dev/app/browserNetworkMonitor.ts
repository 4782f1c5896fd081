import type { NetworkMonitor } from "@commonkeep/app/src/services/types";

const EVENT_TYPES = ["online", "offline"];

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(onChange) {
    const handleChange = () => onChange(navigator.onLine);
    handleChange();
    EVENT_TYPES.forEach((type) => addEventListener(type, handleChange));
    return () => EVENT_TYPES.forEach((type) => removeEventListener(type, handleChange));
  },
};
