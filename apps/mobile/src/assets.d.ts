declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.svg' {
  const assetId: number;
  export default assetId;
}

declare module '*.m4a' {
  const assetId: number;
  export default assetId;
}

declare module '*.translations' {
  const assetId: number;
  export default assetId;
}
