import type { Entry, Photo, Transcript } from '@sitelog/protocol';

export interface SearchField {
  name: 'title' | 'siteLocation' | 'transcript' | 'originalText' | 'caption';
  text: string;
}

interface EntryTexts extends Pick<Entry, 'title' | 'siteLocation'> {
  transcript: Pick<Transcript, 'text' | 'originalText'> | null;
  photos: Pick<Photo, 'caption'>[];
}

/** Returns the texts of an entry that a search covers. */
export function listSearchFields({
  title,
  siteLocation,
  transcript,
  photos,
}: EntryTexts): SearchField[] {
  const fields: [SearchField['name'], string | null | undefined][] = [
    ['title', title],
    ['siteLocation', siteLocation],
    ['transcript', transcript?.text],
    ['originalText', transcript?.originalText],
    ...photos.map(({ caption }): ['caption', string | null] => ['caption', caption]),
  ];
  return fields.flatMap(([name, text]) => (text ? [{ name, text }] : []));
}
