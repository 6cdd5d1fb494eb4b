// Metro resolves an imported asset to its id in the asset registry.
declare module "*.jpg" {
  const assetId: number;
  export default assetId;
}

declare module "*.png" {
  const assetId: number;
  export default assetId;
}

declare module "*.wav" {
  const assetId: number;
  export default assetId;
}

declare module "*.m4a" {
  const assetId: number;
  export default assetId;
}
