import type { Project } from '@sitelog/protocol';

import { createTable, formatTimestamp, type CsvTable } from './csvTable';

export function createProjectTable(project: Project, exportedAt: string): CsvTable {
  return createTable(
    'project',
    {
      Project: ({ name }) => name,
      Client: ({ client }) => client,
      Site: ({ siteLabel }) => siteLabel,
      Vocabulary: ({ vocabulary }) => vocabulary,
      Status: ({ status }) => status,
      'Created (UTC)': ({ createdAt }) => formatTimestamp(createdAt),
      'Exported (UTC)': () => formatTimestamp(exportedAt),
      'Project ID': ({ id }) => id,
    },
    [project],
  );
}

/** Explains the archive to a recipient who does not have the app. */
export function buildReadme(project: Project, missingFileCount: number): string {
  const warning = `INCOMPLETE: missing-files.csv lists the files (${missingFileCount}) that are not in this export.\n\n`;
  return `SiteLog export: ${project.name}

${missingFileCount > 0 ? warning : ''}project.csv           The project, and when this export was made
entries.csv           The diary, one row for each entry
defects.csv           Open and closed defects
transcript-edits.csv  Every correction of a transcript
photos.csv            Each photo, with its entry and its files in media
recordings.csv        Each recording, with its entry and its file in media
day-sheets.csv        Weather, notes and totals for each day
crews.csv             Who was on site each day
equipment.csv         Equipment hours for each day
sign-offs.csv         Who signed each day, and what has changed since
reports.csv           The PDF reports in the reports folder

The Entry column has the same number in every table, and starts the name of
each of that entry's files. It can differ between exports. Entry ID never does.

Text that a spreadsheet would mistake for a formula or a number starts with an
added apostrophe ('). Text too long for a cell is complete in long-texts.

If a table opens as one column in Excel, use Data > From Text/CSV.

To check that no file has changed, run this in the unpacked folder:
  sha256sum -c SHA256SUMS       (on a Mac: shasum -a 256 -c SHA256SUMS)
`;
}
