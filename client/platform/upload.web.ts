import { splitDataUri } from "./data-uri";

export async function appendImage(form: FormData, field: string, dataUri: string): Promise<void> {
  const { type, base64 } = splitDataUri(dataUri);
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  form.append(field, new Blob([bytes], { type }), field);
}
