import { getDocumentAsync } from "expo-document-picker";

export interface PickedFile {
  name: string;
  /** In bytes, where the system tells it. */
  size?: number;
  /** Differs between two picks, so that an action can tell two files of one name apart. */
  uri: string;
  appendTo: (form: FormData, field: string) => void;
}

/** Lets the user choose one file of the given media types; undefined if they choose none. */
export async function pickFile(types: readonly string[]): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ type: [...types], base64: false })).assets ?? [];
  if (!asset) return undefined;
  const { name, size, uri, file, mimeType = "application/octet-stream" } = asset;
  // Only a browser has `file`. React Native's FormData reads the file at `uri` instead.
  const part = file ?? ({ uri, name, type: mimeType } as unknown as Blob);
  return { name, size, uri, appendTo: (form, field) => form.append(field, part) };
}
