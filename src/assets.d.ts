/** Metro resolves an imported media file to its asset module id. */
declare module '*.ogg' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.css';
