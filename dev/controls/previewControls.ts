/**
 * The switches, buttons and event log beside the phone frame. Stand-ins define their own.
 * A control's `id` is also a query parameter that sets its first value, as in `?location=timeout`.
 */

export interface PreviewControl<Value extends string = string> {
  id: string;
  group: string;
  label: string;
  /** The first is the default. */
  options: readonly Value[];
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): () => void;
}

interface PreviewAction {
  id: string;
  group: string;
  label: string;
  run(): unknown;
}

export const controls: PreviewControl[] = [];
export const actions: PreviewAction[] = [];
/** What a phone would have done, such as "Vibration", oldest first. */
export const events: string[] = [];
/** Dispatches "change" when a control changes or an event is logged. */
export const panelUpdates = new EventTarget();

export function getQueryParameter(name: string): string | null {
  return new URLSearchParams(window.location.search).get(name);
}

export function defineControl<const Value extends string>(
  definition: Pick<PreviewControl<Value>, 'id' | 'group' | 'label' | 'options'>,
): PreviewControl<Value> {
  const { id, options } = definition;
  const listeners = new Set<() => void>();
  let value = options.find(option => option === getQueryParameter(id)) ?? options[0];

  const control: PreviewControl<Value> = {
    ...definition,
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach(listener => listener());
      panelUpdates.dispatchEvent(new Event('change'));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  controls.push(control);
  return control;
}

export function defineAction(action: PreviewAction): void {
  actions.push(action);
}

export function logEvent(description: string): void {
  events.push(description);
  panelUpdates.dispatchEvent(new Event('change'));
}
