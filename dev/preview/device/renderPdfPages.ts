import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist';
import { getDrawingContext } from './canvas';

GlobalWorkerOptions.workerSrc = new URL(
  '../../../node_modules/pdfjs-dist/build/pdf.worker.min.mjs',
  import.meta.url,
).href;

const RENDER_SCALE = 2;

export async function renderPdfPages(
  uri: string,
): Promise<HTMLCanvasElement[]> {
  const pdf = await getDocument(uri).promise;
  const canvases = [];

  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    await page.render({ canvasContext: getDrawingContext(canvas), viewport })
      .promise;
    canvases.push(canvas);
  }

  await pdf.destroy();
  return canvases;
}
