import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

const A4_POINTS = { width: 595, height: 842 };

/** `name` becomes the file's name, so keep it to letters, digits and hyphens. */
export async function sharePdf(name: string, html: string): Promise<void> {
  const printed = await printToFileAsync({ html, ...A4_POINTS });
  const named = new File(Paths.cache, `${name}.pdf`);
  await new File(printed.uri).move(named, { overwrite: true });
  await shareAsync(named.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
}
