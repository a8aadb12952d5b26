import { PDFDocument } from "pdf-lib";

/** A PDF of numbered A4 pages. */
export async function pdfOf(pages: number): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  for (let page = 1; page <= pages; page++)
    pdf.addPage().drawText(`Page ${page}`, { x: 72, y: 760 });
  return Buffer.from(await pdf.save());
}
