import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export interface PickedFile {
  bytes: number;
  text(): Promise<string>;
}

/** Any type is offered, as phones often mislabel a downloaded file. */
export async function pickTextFile(): Promise<PickedFile | undefined> {
  const picked = (await getDocumentAsync()).assets?.[0];
  return (
    picked && {
      bytes: picked.size ?? 0,
      text: () => (picked.file ?? new File(picked.uri)).text(),
    }
  );
}
