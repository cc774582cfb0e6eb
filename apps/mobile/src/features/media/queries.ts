import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../../shell/servicesContext';

const DOWNLOAD_RETRY_INTERVAL_MS = 10_000;

/** A file of a saved row, which may need downloading, or a draft's file, which has no row yet. */
export type FileSource = { fileId: string } | { fileName: string };

/** Returns a URI for the file. A download that fails is tried again while the file is on screen. */
export function useFileUriQuery(source: FileSource | null): UseQueryResult<string | null> {
  const { files, media } = useAccount();
  return useQuery({
    queryKey: ['fileUri', source],
    async queryFn() {
      if (!source) return null;
      return files.getUri(
        'fileName' in source ? source.fileName : await media.ensureLocalFile(source.fileId),
      );
    },
    refetchInterval: (query) => query.state.status === 'error' && DOWNLOAD_RETRY_INTERVAL_MS,
    meta: { isExternal: true },
  });
}
