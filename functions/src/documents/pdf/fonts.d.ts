/** The build copies a font next to the bundle, and imports its path relative to the bundle. */
declare module '*.ttf' {
  const relativePath: string;
  export default relativePath;
}
