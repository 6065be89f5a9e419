declare module '*.wasm' {
  /** What Metro exports for an asset, to be resolved by `Asset.fromModule`. */
  const asset: number | string;
  export default asset;
}
