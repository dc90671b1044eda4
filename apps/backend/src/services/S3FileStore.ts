import { Readable } from "node:stream";
import { NoSuchKey, paginateListObjectsV2, S3 } from "@aws-sdk/client-s3";
import { Upload } from "@aws-sdk/lib-storage";
import type { Settings } from "../settings";
import type { ByteRange, FileStore, StoredFile } from "./file-store";

/** Each is 5 MiB, held in memory while it is sent. */
const PARTS_AT_ONCE = 2;
const CONNECT_WITHIN_MS = 10_000;
const SILENT_AT_MOST_MS = 60_000;
/** A download keeps its connection for as long as its reader takes. */
const MAX_CONNECTIONS = 1000;

export class S3FileStore implements FileStore {
  private constructor(
    private readonly client: S3,
    private readonly Bucket: string | undefined,
  ) {}

  static async open(settings: Settings): Promise<S3FileStore> {
    // With all of these given, the SDK asks no metadata service for any.
    const client = new S3({
      endpoint: settings.S3_ENDPOINT,
      region: settings.S3_REGION,
      credentials: {
        accessKeyId: settings.S3_ACCESS_KEY_ID ?? "",
        secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? "",
      },
      defaultsMode: "standard",
      // What stores other than Amazon's understand.
      forcePathStyle: true,
      requestChecksumCalculation: "WHEN_REQUIRED",
      responseChecksumValidation: "WHEN_REQUIRED",
      requestHandler: {
        connectionTimeout: CONNECT_WITHIN_MS,
        socketTimeout: SILENT_AT_MOST_MS,
        httpAgent: { maxSockets: MAX_CONNECTIONS },
        httpsAgent: { maxSockets: MAX_CONNECTIONS },
      },
    });
    const Bucket = settings.S3_BUCKET;
    await client
      .listObjectsV2({ Bucket, MaxKeys: 1 })
      .catch((cause: unknown) => {
        throw new Error(`S3_BUCKET cannot be read: ${String(cause)}`, {
          cause,
        });
      });
    return new S3FileStore(client, Bucket);
  }

  async put(Key: string, source: AsyncIterable<Uint8Array>): Promise<number> {
    let bytes = 0;
    async function* counted(): AsyncIterable<Uint8Array> {
      for await (const chunk of source) {
        bytes += chunk.length;
        yield chunk;
      }
    }
    const Body = Readable.from(counted(), { objectMode: false });
    await new Upload({
      client: this.client,
      params: { Bucket: this.Bucket, Key, Body },
      queueSize: PARTS_AT_ONCE,
    }).done();
    return bytes;
  }

  async get(Key: string, range?: ByteRange): Promise<Readable | undefined> {
    const Range = range && `bytes=${range.start}-${range.end}`;
    try {
      const { Body } = await this.client.getObject({
        Bucket: this.Bucket,
        Key,
        Range,
      });
      return Body as Readable;
    } catch (error) {
      if (error instanceof NoSuchKey) return undefined;
      throw error;
    }
  }

  async delete(Key: string): Promise<void> {
    await this.client.deleteObject({ Bucket: this.Bucket, Key });
  }

  async *list(folder: string): AsyncIterable<StoredFile> {
    const { client, Bucket } = this;
    const Prefix = `${folder}/`;
    for await (const page of paginateListObjectsV2(
      { client },
      { Bucket, Prefix },
    )) {
      for (const { Key = "", Size = 0 } of page.Contents ?? [])
        yield { key: Key, bytes: Size };
    }
  }
}
