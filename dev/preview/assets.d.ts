// `vite/client` would declare these, but it also types the app's images as URLs.
declare module '*.css';

declare module '*.svg' {
  const url: string;
  export default url;
}
