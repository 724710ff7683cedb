/** Splits `data:image/png;base64,…` into its parts. */
export function splitDataUri(dataUri: string): { type: string; base64: string } {
  return {
    type: dataUri.slice("data:".length, dataUri.indexOf(";")),
    base64: dataUri.slice(dataUri.indexOf(",") + 1),
  };
}
