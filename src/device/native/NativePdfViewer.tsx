import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../pdfViewer';

const FIT_WIDTH_POLICY = 0;
const PAGE_SPACING = 12;

export function NativePdfViewer({
  uri,
  accessibilityLabel,
  onLoad,
  onEndReached,
  onError,
  style,
}: PdfViewerProps): ReactElement {
  // The library has no end-of-scroll event, and no page event for a document of one page.
  function handlePageChange(pageNumber: number, pageCount: number): void {
    if (pageNumber === pageCount) {
      onEndReached?.();
    }
  }

  return (
    <View
      style={[styles.container, style]}
      accessibilityLabel={accessibilityLabel}
    >
      <Pdf
        style={styles.document}
        source={{ uri }}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH_POLICY}
        spacing={PAGE_SPACING}
        onLoadComplete={pageCount => {
          onLoad?.();
          handlePageChange(1, pageCount);
        }}
        onPageChanged={handlePageChange}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  document: { flex: 1, backgroundColor: 'transparent' },
});
