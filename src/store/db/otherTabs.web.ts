const channel = new BroadcastChannel('civil-code-user-data');

export function tellOtherTabs(): void {
  channel.postMessage('changed');
}

export function onChangeInOtherTab(listener: () => void): void {
  channel.addEventListener('message', listener);
}
