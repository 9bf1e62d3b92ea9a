import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { View } from 'react-native';
import type { PdfViewerProps } from '@/device';

const END_TOLERANCE_PIXELS = 24;

const PAGE_LIST_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  gap: 12,
  overflowY: 'auto',
  scrollbarWidth: 'none',
};

function isScrolledToEnd({
  scrollHeight,
  scrollTop,
  clientHeight,
}: HTMLElement): boolean {
  return scrollHeight - scrollTop - clientHeight <= END_TOLERANCE_PIXELS;
}

export function PreviewPdfViewer({
  uri,
  accessibilityLabel,
  onLoad,
  onEndReached,
  onError,
  style,
}: PdfViewerProps): ReactElement {
  const pageListRef = useRef<HTMLDivElement>(null);

  function reportEndReached(): void {
    if (pageListRef.current && isScrolledToEnd(pageListRef.current)) {
      onEndReached?.();
    }
  }

  const showPages = useEffectEvent((pages: HTMLCanvasElement[]) => {
    pages.forEach(page =>
      Object.assign(page.style, { width: '100%', flex: 'none' }),
    );
    pageListRef.current?.replaceChildren(...pages);
    onLoad?.();
    reportEndReached();
  });
  const reportError = useEffectEvent((cause: unknown) => {
    onError(new Error(`Rendering of the PDF at ${uri} failed`, { cause }));
  });

  useEffect(() => {
    let isCurrent = true;
    import('./renderPdfPages')
      .then(async ({ renderPdfPages }) => {
        const pages = await renderPdfPages(uri);
        if (isCurrent) {
          showPages(pages);
        }
      })
      .catch((cause: unknown) => reportError(cause));
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <View style={[{ flex: 1 }, style]}>
      <div
        ref={pageListRef}
        role="region"
        aria-label={accessibilityLabel}
        tabIndex={0}
        style={PAGE_LIST_STYLE}
        onScroll={reportEndReached}
      />
    </View>
  );
}
