import type { Changed } from './otherTabs';

const channel = new BroadcastChannel('civil-code-user-data');

export function tellOtherTabs(changed: Changed = 'user-data'): void {
  channel.postMessage(changed);
}

export function onChangeInOtherTab(listener: (changed: Changed) => void): void {
  channel.addEventListener('message', ({ data }) => listener(data as Changed));
}

export function onKeyRemovedInOtherTab(prefix: string, listener: () => void): void {
  addEventListener('storage', ({ key, newValue }) => {
    if (newValue === null && key?.startsWith(prefix)) listener();
  });
}

export function inOneTab<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
  return navigator.locks.request(`civil-code-${name}`, task);
}

const EDITING = 'editing:';

export function markEditing(draftKey: string): () => void {
  let release = (): void => undefined;
  const closed = new Promise<void>((resolve) => (release = resolve));
  // Where the browser refuses locks it refuses the database too, which the editor reports.
  navigator.locks
    ?.request(EDITING + draftKey, { mode: 'shared' }, () => closed)
    .catch(() => undefined);
  return release;
}

export async function idsBeingEdited(): Promise<string[]> {
  const { held = [] } = await navigator.locks.query();
  return held.flatMap(({ name }) =>
    name?.startsWith(EDITING) ? [name.slice(EDITING.length)] : [],
  );
}
