/** `playing`: that tab has begun to read aloud. */
export type Changed = 'user-data' | 'pack' | 'sync' | 'clips' | 'playing';

/** A phone runs one copy of the app, so there is nobody to tell. The web twin has the work. */
export const tellOtherTabs: (changed?: Changed) => void = () => undefined;

export const onChangeInOtherTab: (listener: (changed: Changed) => void) => void = () => undefined;

/** Tells when this tab can see that another has removed an AsyncStorage key with this prefix. */
export const onKeyRemovedInOtherTab: (prefix: string, listener: () => void) => void = () =>
  undefined;

/** Runs a task while no other tab runs one of that name. */
export const inOneTab: <Result>(name: string, task: () => Promise<Result>) => Promise<Result> = (
  _,
  task,
) => task();

/** Marks a draft as an open editor's, until the function returned is called or the tab goes. */
export const markEditing: (draftKey: string) => () => void = () => () => undefined;

export async function idsBeingEdited(): Promise<string[]> {
  return [];
}
