import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from '../services';

export function PdfView({ uri, onPageChange, onError }: PdfViewProps): ReactNode {
  return (
    <PdfRendererView
      source={uri}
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
