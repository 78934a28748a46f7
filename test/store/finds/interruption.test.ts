import fc from 'fast-check';
import { type Find, listMediaPaths } from '../../../src/models/Find';
import { selectFindById, selectFinds } from '../../../src/store/finds/findsSlice';
import { deleteFind, saveFind } from '../../../src/store/finds/findsThunks';
import type { AppStore } from '../../../src/store/types';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { openFindsStore } from '../../helpers/openFindsStore';
import { buildCapture, buildFind, storeFinds } from '../../helpers/storedFinds';

const FIND_IDS = ['first', 'second', 'third'];

/** Saving an id that exists is an edit, which drops the media at `removedIndexes`. */
const operationArbitrary = fc.record({
  kind: fc.constantFrom('save', 'save', 'delete'),
  findId: fc.constantFrom(...FIND_IDS),
  addedTypes: fc.array(fc.constantFrom('photo', 'video'), { maxLength: 2 }),
  removedIndexes: fc.subarray([0, 1]),
});

type Operation = ReturnType<typeof operationArbitrary.generate>['value'];

interface Fault {
  callIndex: number;
  /** The call takes effect before it fails. */
  isApplied: boolean;
  /** The process dies, so that no later call takes effect. Otherwise only this call fails. */
  isFatal: boolean;
}

/** Wraps the storage and the files so that their calls, counted together, fail at `fault`. */
function injectFault(services: FakeServices, fault: Fault) {
  let callCount = 0;
  const wrapMethods = <Target extends object>(target: Target) =>
    new Proxy(target, {
      get:
        (_target, name) =>
        async (...parameters: unknown[]) => {
          const callIndex = callCount++;
          const isFailing = fault.isFatal
            ? callIndex >= fault.callIndex
            : callIndex === fault.callIndex;
          const isApplied = !isFailing || (callIndex === fault.callIndex && fault.isApplied);
          const method = Reflect.get(target, name) as (...parameters: unknown[]) => unknown;
          const result = isApplied ? await method.apply(target, parameters) : undefined;
          if (isFailing) {
            throw new Error(`Injected fault at call ${callIndex}`);
          }
          return result;
        },
    });
  return {
    services: {
      ...services,
      storage: wrapMethods(services.storage),
      files: wrapMethods(services.files),
    },
    wasReached: () => callCount > fault.callIndex,
  };
}

/** What a user would recognise of a find. Null stands for a find that does not exist. */
function summarizeFind(find: (Pick<Find, 'note'> & { media: { type: string }[] }) | undefined) {
  return find ? `${find.note}: ${find.media.map(item => item.type)}` : null;
}

function planOperation(store: AppStore, operation: Operation, note: string) {
  const { kind, findId, addedTypes, removedIndexes } = operation;
  if (kind === 'delete') {
    return { thunk: deleteFind(findId), outcome: null };
  }
  const find = selectFindById(store.getState(), findId) ?? buildFind({ id: findId }, []);
  const keptMedia = find.media.filter(item => !removedIndexes.includes(item.order));
  const draft = {
    ...find,
    note,
    media: [...keptMedia, ...addedTypes.map(type => buildCapture(type))],
  };
  return { thunk: saveFind(draft), outcome: summarizeFind(draft) };
}

/** Runs a launch and `operations` until one fails. Returns whether `fault` was reached. */
async function checkRestartAfterFault(operations: Operation[], fault: Fault) {
  const disk = createFakeServices();
  const initialFinds = FIND_IDS.slice(0, 2).map(id => buildFind({ id }, ['photo', 'video']));
  storeFinds(disk, initialFinds);
  const allowedOutcomes = new Map(
    FIND_IDS.map((id, index) => [id, [summarizeFind(initialFinds[index])]]),
  );

  const { services, wasReached } = injectFault(disk, fault);
  const store = await openFindsStore(services);
  for (const [index, operation] of operations.entries()) {
    const { thunk, outcome } = planOperation(store, operation, `note ${index}`);
    try {
      await store.dispatch(thunk);
      allowedOutcomes.set(operation.findId, [outcome]);
    } catch {
      // An unconfirmed change is either complete or absent.
      allowedOutcomes.get(operation.findId)!.push(outcome);
      break;
    }
  }

  const state = (await openFindsStore(disk)).getState();
  for (const [id, outcomes] of allowedOutcomes) {
    expect(outcomes).toContain(summarizeFind(selectFindById(state, id)));
  }
  const recordedPaths = listMediaPaths(selectFinds(state).flatMap(find => find.media));
  expect([...disk.files.documents.keys()].sort()).toEqual(recordedPaths.sort());
  return wasReached();
}

test.each([
  { isFatal: true, isApplied: false },
  { isFatal: true, isApplied: true },
  { isFatal: false, isApplied: false },
  { isFatal: false, isApplied: true },
])(
  'a fault (%j) at any call loses no confirmed change and leaves no record without its files',
  async kind => {
    const operationsArbitrary = fc.array(operationArbitrary, { minLength: 1, maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(operationsArbitrary, async operations => {
        let callIndex = 0;
        while (await checkRestartAfterFault(operations, { ...kind, callIndex })) {
          callIndex++;
        }
      }),
      { numRuns: 25 },
    );
  },
);
