import { actions, controls, events } from './previewControls';

function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (item === undefined) {
    throw new Error(`No preview control or action has id "${id}"`);
  }
  return item;
}

/** The control panel as functions, which browser tests and screenshots reach as `window.preview`. */
export const previewDriver = {
  setControl: (id: string, value: string): void => findById(controls, id).setValue(value),
  runAction: async (id: string): Promise<void> => {
    await findById(actions, id).run();
  },
  getEvents: (): string[] => events,
};

declare global {
  interface Window {
    preview: typeof previewDriver;
  }
}
