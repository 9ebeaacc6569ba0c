const FRAME_ID = "printed-document";

/** A browser makes PDFs through its print dialog, which proposes the document's title as a name. */
export async function sharePdf(name: string, html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: FRAME_ID,
    title: name,
    srcdoc: html,
  });
  frame.style.cssText = "position:fixed;width:0;height:0;visibility:hidden";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
