type Open = (url: string) => void;

let open: Open | undefined;

export const reminderPressed: Open = (url) => open?.(url);

export function onReminderPressed(listener: Open): () => void {
  open = listener;
  return () => (open = undefined);
}
