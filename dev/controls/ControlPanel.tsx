import { type ReactNode, useEffect, useReducer } from 'react';
import { actions, controls, events, panelUpdates } from './previewControls';

const OPEN_GROUP = 'Camera';
const VISIBLE_EVENT_COUNT = 6;

function ControlGroup({ group }: { group: string }): ReactNode {
  const isInGroup = (item: { group: string }): boolean => item.group === group;
  return (
    <details open={group === OPEN_GROUP}>
      <summary>{group}</summary>
      {controls.filter(isInGroup).map(control => (
        <label key={control.id}>
          {control.label}
          <select
            value={control.getValue()}
            onChange={event => control.setValue(event.target.value)}
          >
            {control.options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      {actions.filter(isInGroup).map(action => (
        <button key={action.id} onClick={() => action.run()}>
          {action.label}
        </button>
      ))}
    </details>
  );
}

export function ControlPanel(): ReactNode {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    panelUpdates.addEventListener('change', rerender);
    return () => panelUpdates.removeEventListener('change', rerender);
  }, []);

  const groups = new Set([OPEN_GROUP, ...[...controls, ...actions].map(item => item.group)]);
  return (
    <>
      <h1>Toothline preview</h1>
      <p>The detector, tides and address search are real. These stand in for the phone.</p>
      {[...groups].map(group => (
        <ControlGroup key={group} group={group} />
      ))}
      <details open>
        <summary>What the phone did</summary>
        <ol>
          {events
            .slice(-VISIBLE_EVENT_COUNT)
            .reverse()
            .map((description, index) => (
              <li key={index}>{description}</li>
            ))}
        </ol>
      </details>
    </>
  );
}
