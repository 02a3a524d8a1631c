/** Requests that a phone's operating system would handle, oldest first. */
export const systemEvents = [];

/** Appends an event to `systemEvents` and reports it to the control panel. */
export function recordSystemEvent(type, details = {}) {
  const systemEvent = { ...details, type };
  systemEvents.push(systemEvent);
  window.parent.postMessage({ systemEvent }, window.location.origin);
}
