declare module '*.jpg' {
  /** Metro's asset id. */
  const assetId: number;
  export default assetId;
}
