import type { Entry, Photo, Transcript } from '@sitelog/protocol';

export interface SearchField {
  name:
    | 'title'
    | 'siteLocation'
    | 'defectCompany'
    | 'delayCause'
    | 'transcript'
    | 'originalText'
    | 'caption';
  text: string;
}

interface EntryTexts extends Pick<
  Entry,
  'title' | 'siteLocation' | 'category' | 'defectCompany' | 'delayCause'
> {
  transcript: Pick<Transcript, 'text' | 'originalText'> | null;
  photos: Pick<Photo, 'caption'>[];
}

/** Returns the texts of an entry that a search covers. */
export function listSearchFields({
  title,
  siteLocation,
  category,
  defectCompany,
  delayCause,
  transcript,
  photos,
}: EntryTexts): SearchField[] {
  const fields: [SearchField['name'], string | null | undefined][] = [
    ['title', title],
    ['siteLocation', siteLocation],
    // An entry keeps the details of an earlier category, and does not show them.
    ['defectCompany', category === 'defect' ? defectCompany : null],
    ['delayCause', category === 'delay' ? delayCause : null],
    ['transcript', transcript?.text],
    ['originalText', transcript?.originalText],
    ...photos.map(({ caption }): ['caption', string | null] => ['caption', caption]),
  ];
  return fields.flatMap(([name, text]) => (text ? [{ name, text }] : []));
}
