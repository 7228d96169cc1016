import { open, stat, type FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { CommandError } from '../../../lib/command';
import type { OsmElement } from './elements';

// The limits and field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const LENGTH_PREFIX_BYTES = 4;
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const BLOB_HEADER_FIELDS = { type: 1, dataSize: 3 };
const BLOB_FIELDS = { raw: 1, zlibData: 3 };
const REQUIRED_FEATURES_FIELD = 4;
const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

interface Block {
  type: string;
  content: Buffer;
  nextOffset: number;
}

/**
 * Reads an .osm.pbf file one block at a time. The parser's own stream is not used, because it
 * cannot seek and throws uncatchable errors on a damaged file.
 */
export class PbfFile {
  private constructor(
    private readonly path: string,
    private readonly handle: FileHandle,
    readonly sizeBytes: number,
  ) {}

  static async open(path: string): Promise<PbfFile> {
    const stats = await stat(path).catch(() => null);
    if (!stats?.isFile()) throw new CommandError(`${path} does not exist, or is not a file.`);
    if (stats.size === 0) throw new CommandError(`${path} is empty. Download it again.`);
    const handle = await open(path).catch((error: unknown) => {
      throw new CommandError(`${path} cannot be read: ${(error as Error).message}`);
    });
    return new PbfFile(path, handle, stats.size);
  }

  close(): Promise<void> {
    return this.handle.close();
  }

  /** Checks the file's header, and returns the offset of its first data block. */
  async readHeader(): Promise<number> {
    const header = await this.readBlobHeader(0).catch(() => null);
    if (header?.type !== 'OSMHeader') {
      throw new CommandError(
        `${this.path} is not an OpenStreetMap PBF file. Download the extract as .osm.pbf.`,
      );
    }
    const { features, nextOffset } = await this.decodeBlock(0, (block) => ({
      features: readRequiredFeatures(block.content),
      nextOffset: block.nextOffset,
    }));
    const unsupported = features.filter((feature) => !SUPPORTED_FEATURES.includes(feature));
    if (unsupported.length > 0) {
      throw new CommandError(
        `${this.path} needs the unsupported feature ${unsupported.join(', ')}. Use a plain extract.`,
      );
    }
    return nextOffset;
  }

  readElements(offset: number): Promise<{ elements: OsmElement[]; nextOffset: number }> {
    return this.decodeBlock(offset, ({ type, content, nextOffset }) => ({
      elements: type === 'OSMData' ? (parse(content, {}) as OsmElement[]) : [],
      nextOffset,
    }));
  }

  private async decodeBlock<Result>(offset: number, decode: (block: Block) => Result) {
    try {
      const { type, blobOffset, blobBytes } = await this.readBlobHeader(offset);
      const content = this.inflateBlob(await this.readBytes(blobOffset, blobBytes, MAX_BLOB_BYTES));
      return decode({ type, content, nextOffset: blobOffset + blobBytes });
    } catch (error) {
      if (error instanceof CommandError) throw error;
      throw new CommandError(`${this.path} is corrupt at byte ${offset}. Download it again.`);
    }
  }

  private async readBlobHeader(offset: number) {
    const prefix = await this.readBytes(offset, LENGTH_PREFIX_BYTES, LENGTH_PREFIX_BYTES);
    const headerOffset = offset + LENGTH_PREFIX_BYTES;
    const bytes = await this.readBytes(headerOffset, prefix.readUInt32BE(), MAX_HEADER_BYTES);
    return new PbfReader(bytes).readFields(
      (field, header, reader) => {
        if (field === BLOB_HEADER_FIELDS.type) header.type = reader.readString();
        if (field === BLOB_HEADER_FIELDS.dataSize) header.blobBytes = reader.readVarint();
      },
      { type: '', blobBytes: 0, blobOffset: headerOffset + bytes.length },
    );
  }

  private inflateBlob(blob: Buffer): Buffer {
    const { content } = new PbfReader(blob).readFields<{ content?: Buffer }>(
      (field, result, reader) => {
        if (field === BLOB_FIELDS.raw) result.content = Buffer.from(reader.readBytes());
        if (field === BLOB_FIELDS.zlibData) {
          result.content = inflateSync(reader.readBytes(), { maxOutputLength: MAX_BLOB_BYTES });
        }
      },
      {},
    );
    if (content) return content;
    throw new CommandError(`${this.path} is not compressed with zlib. Rewrite it with osmium cat.`);
  }

  private async readBytes(offset: number, length: number, maxLength: number): Promise<Buffer> {
    if (length === 0 || length > maxLength) {
      throw new RangeError(`length must be from 1 to ${maxLength}, received ${length}`);
    }
    const { buffer, bytesRead } = await this.handle.read(Buffer.alloc(length), 0, length, offset);
    if (bytesRead < length) throw new CommandError(`${this.path} is truncated. Download it again.`);
    return buffer;
  }
}

function readRequiredFeatures(headerBlock: Buffer): string[] {
  return new PbfReader(headerBlock).readFields<string[]>((field, features, reader) => {
    if (field === REQUIRED_FEATURES_FIELD) features.push(reader.readString());
  }, []);
}
