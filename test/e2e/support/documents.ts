import type { Phone } from "./phone";

/** The text of the document last shared. It is also saved as a PDF when SCREENSHOTS names a folder. */
export async function printedText(phone: Phone, name: string) {
  const sheet = await phone.page.context().newPage();
  await sheet.setContent(await phone.printedHtml());
  if (process.env.SCREENSHOTS)
    await sheet.pdf({
      path: `${process.env.SCREENSHOTS}/${name}.pdf`,
      preferCSSPageSize: true,
    });
  const text = await sheet.innerText("body");
  await sheet.close();
  return text;
}
