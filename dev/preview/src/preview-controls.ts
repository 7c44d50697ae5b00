interface PreviewEvent {
  name: string;
  detail: unknown;
}

const previewEvents: PreviewEvent[] = [];
Object.assign(window, { previewEvents });

/** Reads the JSON in localStorage at `preview/<name>`, which selects a stand-in's behaviour, such as a denial. */
export function readPreviewSetting<Value>(name: string, defaultValue: Value): Value {
  const json = localStorage.getItem(`preview/${name}`);
  return json === null ? defaultValue : (JSON.parse(json) as Value);
}

/** Records an effect that a browser cannot produce, such as a call, in window.previewEvents and the console. */
export function recordPreviewEvent(name: string, detail: unknown = null): void {
  previewEvents.push({ name, detail });
  console.info(`[preview] ${name}`, detail);
}
