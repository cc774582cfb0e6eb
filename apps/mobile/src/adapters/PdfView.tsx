import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from '../services';

/** Android draws a page at most 2,048 pixels high, and a double tap goes straight to this zoom. */
const MAX_ZOOM = 3;

export function PdfView({ uri, onPageChange, onError }: PdfViewProps): ReactNode {
  return (
    <PdfRendererView
      source={uri}
      maxZoom={MAX_ZOOM}
      style={styles.view}
      onPageChange={(pageIndex, pageCount) => {
        // Android reports -1 until a page is laid out.
        if (pageIndex >= 0) onPageChange(pageIndex, pageCount);
      }}
      onError={() => onError(new Error(`PDF at ${uri} cannot be rendered`))}
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
