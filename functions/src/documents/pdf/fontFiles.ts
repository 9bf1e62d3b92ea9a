import { resolve } from 'node:path';

import bold from './fonts/Inter-Bold.ttf';
import regular from './fonts/Inter-Regular.ttf';
import semiBold from './fonts/Inter-SemiBold.ttf';

// pdfkit parses a font's layout tables again for every document, so these copies of the app's fonts
// keep every character but only the features that documents use. Each is the output of:
//   fonttools subset <font> --unicodes='*' --layout-features=kern,mark,tnum --no-hinting
export const FONT_PATHS = {
  regular: resolve(__dirname, regular),
  semiBold: resolve(__dirname, semiBold),
  bold: resolve(__dirname, bold),
};
