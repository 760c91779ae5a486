/** A phone runs one copy of the app, so there is nobody to tell. The web twin has the work. */
export function tellOtherTabs(): void {}

export const onChangeInOtherTab: (listener: () => void) => void = () => undefined;
