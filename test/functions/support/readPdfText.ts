import { execFileSync } from 'node:child_process';

/** The text that a PDF reader extracts, with each run of white space as one space. */
export function readPdfText(bytes) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('./printPdfText.mjs')],
    { input: bytes },
  );
  return output.toString().replace(/\s+/g, ' ');
}
