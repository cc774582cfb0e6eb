import type { EntryView } from '../entries/entryViews';

export interface SearchField {
  name: 'title' | 'siteLocation' | 'transcript' | 'originalText' | 'caption';
  text: string;
}

/** Returns the texts of `entry` that a search covers. */
export function listSearchFields({
  title,
  siteLocation,
  transcript,
  photos,
}: EntryView): SearchField[] {
  const fields: [SearchField['name'], string | null | undefined][] = [
    ['title', title],
    ['siteLocation', siteLocation],
    ['transcript', transcript?.text],
    ['originalText', transcript?.originalText],
    ...photos.map(({ caption }): ['caption', string | null] => ['caption', caption]),
  ];
  return fields.flatMap(([name, text]) => (text ? [{ name, text }] : []));
}
