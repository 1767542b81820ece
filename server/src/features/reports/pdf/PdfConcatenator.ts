import {
  PDFContext,
  PDFCrossRefSection,
  PDFDocument,
  PDFHeader,
  PDFHexString,
  PDFObjectCopier,
  PDFString,
  PDFTrailer,
  PDFTrailerDict,
  type PDFObject,
  type PDFRef,
} from 'pdf-lib';

type Serializable = Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>;

function serializeElement(element: Serializable): Buffer {
  const bytes = Buffer.alloc(element.sizeInBytes());
  element.copyBytesInto(bytes, 0);
  return bytes;
}

/**
 * Joins PDFs into one while holding only one of them, which `PDFDocument.save` cannot do. The
 * file is the results of `serializeHeader`, each `serializePages` and `serializeTrailer`, in order.
 */
export class PdfConcatenator {
  private readonly context = PDFContext.create();
  private readonly pageTreeRef = this.context.nextRef();
  private readonly pageRefs: PDFRef[] = [];
  private readonly objectOffsets: { ref: PDFRef; offset: number }[] = [];
  private byteCount = 0;

  get pageCount(): number {
    return this.pageRefs.length;
  }

  serializeHeader(): Buffer {
    const header = Buffer.concat([serializeElement(PDFHeader.forVersion(1, 7)), Buffer.from('\n')]);
    this.byteCount += header.length;
    return header;
  }

  async serializePages(pdf: Buffer): Promise<Buffer> {
    const source = await PDFDocument.load(pdf, { updateMetadata: false });
    const copier = PDFObjectCopier.for(source.context, this.context);
    for (const { node } of source.getPages()) {
      const page = copier.copy(node);
      page.setParent(this.pageTreeRef);
      this.pageRefs.push(this.context.register(page));
    }
    return this.flushObjects();
  }

  serializeTrailer(title: string): Buffer {
    const { context, pageTreeRef, pageRefs } = this;
    context.assign(
      pageTreeRef,
      context.obj({ Type: 'Pages', Kids: pageRefs, Count: pageRefs.length }),
    );
    const catalog = { Type: 'Catalog', Pages: pageTreeRef, Lang: PDFString.of('ko-KR') };
    const info = { Title: PDFHexString.fromText(title), Creator: PDFString.of('Musahi') };
    const trailer = context.obj({
      Root: context.register(context.obj(catalog)),
      Info: context.register(context.obj(info)),
      Size: context.largestObjectNumber + 1,
    });
    const objects = this.flushObjects();
    const crossReferences = PDFCrossRefSection.create();
    this.objectOffsets
      .sort((left, right) => left.ref.objectNumber - right.ref.objectNumber)
      .forEach(({ ref, offset }) => crossReferences.addEntry(ref, offset));
    const elements = [
      crossReferences,
      PDFTrailerDict.of(trailer),
      PDFTrailer.forLastCrossRefSectionOffset(this.byteCount),
    ];
    return Buffer.concat([
      objects,
      ...elements.flatMap(element => [serializeElement(element), Buffer.from('\n')]),
    ]);
  }

  /** Serializes the objects of `context` and removes them from it. */
  private flushObjects(): Buffer {
    const chunks = this.context.enumerateIndirectObjects().flatMap(([ref, object]) => {
      const objectChunks = [
        Buffer.from(`${ref.objectNumber} 0 obj\n`),
        serializeElement(object),
        Buffer.from('\nendobj\n'),
      ];
      this.objectOffsets.push({ ref, offset: this.byteCount });
      this.byteCount += objectChunks.reduce((total, chunk) => total + chunk.length, 0);
      this.context.delete(ref);
      return objectChunks;
    });
    return Buffer.concat(chunks);
  }
}
