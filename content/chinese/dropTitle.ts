import { ContentError } from '../ContentError';

/** Removes the title, over however many lines it runs. It must be the catalogue's title. */
export function dropTitle(lines: string[], title: string): string[] {
  // A case's number and name stand on lines of their own, where the catalogue has a colon.
  const comparable = (text: string): string => text.replace(/[\s:：]/g, '');
  const last = lines.findIndex(
    (_, index) => comparable(lines.slice(0, index + 1).join('')) === comparable(title),
  );
  if (last < 0) throw new ContentError(`The text does not open with its title, ${title}`);
  return lines.slice(last + 1);
}
