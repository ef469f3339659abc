declare module '*.woff2' {
  /** A bundled asset: its number on a phone, its address in the web build. */
  const asset: number | string;
  export default asset;
}
