import { copyStringIntoBuffer, PDFRawStream, PDFStream, type PDFDocument } from '@cantoo/pdf-lib';

/** Is written with one native copy, where `PDFRawStream` loops over each byte in JavaScript. */
class BulkCopiedStream extends PDFStream {
  private readonly contents: Uint8Array;

  constructor({ dict, contents }: PDFRawStream) {
    super(dict);
    this.contents = contents;
  }

  override getContentsSize(): number {
    return this.contents.length;
  }

  override copyBytesInto(buffer: Uint8Array, offset: number): number {
    this.updateDict();
    let position = offset + this.dict.copyBytesInto(buffer, offset);
    position += copyStringIntoBuffer('\nstream\n', buffer, position);
    buffer.set(this.contents, position);
    position += this.contents.length;
    position += copyStringIntoBuffer('\nendstream', buffer, position);
    return position - offset;
  }
}

/** Returns the file's bytes. `pdf` cannot be read or changed afterwards. */
export async function serializePdf(pdf: PDFDocument): Promise<Uint8Array> {
  // Embedding a page decodes its streams, which must still be raw.
  await pdf.flush();
  for (const [reference, object] of pdf.context.enumerateIndirectObjects()) {
    if (object instanceof PDFRawStream) pdf.context.assign(reference, new BulkCopiedStream(object));
  }
  // Object streams would be compressed in JavaScript, to save little beside the photos.
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
