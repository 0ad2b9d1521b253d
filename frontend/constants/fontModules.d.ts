declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.woff2' {
  const assetUrl: string;
  export default assetUrl;
}
