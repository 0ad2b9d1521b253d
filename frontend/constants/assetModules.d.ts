declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.woff2' {
  const assetUrl: string;
  export default assetUrl;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.svg' {
  const source: { uri: string };
  export default source;
}
