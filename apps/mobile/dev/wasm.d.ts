/** Metro serves the file as an asset, and the import is its URL. */
declare module "*.wasm" {
  const url: string;
  export default url;
}
