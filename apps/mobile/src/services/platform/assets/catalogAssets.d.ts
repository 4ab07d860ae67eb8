declare module '*.catalog' {
  /** Metro's reference to the asset. */
  const assetModule: number;
  export default assetModule;
}
