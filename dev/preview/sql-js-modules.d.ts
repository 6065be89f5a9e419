declare module '*.wasm' {
  /** What Metro exports for an asset, to be resolved by `Asset.fromModule`. */
  const asset: number | string;
  export default asset;
}

declare module 'sql.js/dist/sql-wasm-browser.js' {
  export { default } from 'sql.js';
}
