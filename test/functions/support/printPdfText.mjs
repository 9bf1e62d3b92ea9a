// Prints the text of the PDF on standard input. A process of its own, because Jest cannot load PDF.js.
import { buffer } from 'node:stream/consumers';

import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const pdf = await getDocument({
  data: new Uint8Array(await buffer(process.stdin)),
  verbosity: 0,
}).promise;
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
  console.log(items.map(item => item.str).join(' '));
}
