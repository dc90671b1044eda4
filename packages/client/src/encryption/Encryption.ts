import type { FileCipher } from "@bandstand/protocol";
import type { Surroundings } from "./context";
import { Directory } from "./Directory";
import { fileCipher } from "./formats/fileCipher";
import { isSignedByDevice } from "./formats/keyList";
import { Groups } from "./Groups";
import { Linking } from "./linking";
import { noticesIn, type Notice, type Run } from "./notices";
import { OwnKeys } from "./OwnKeys";
import { Primitives } from "./Primitives";
import { Reader } from "./Reader";
import { Rosters } from "./Rosters";
import type { Sodium } from "./sodium";
import { Writer } from "./Writer";

export interface DeviceSignature {
  deviceId: string;
  signature: string;
}

/** End-to-end encryption for one user on one device. `docs/encryption.md` explains it. */
export class Encryption {
  readonly crypto: Primitives;
  readonly files: FileCipher;
  readonly directory: Directory;
  readonly own: OwnKeys;
  readonly linking: Linking;
  readonly rosters: Rosters;
  readonly reader: Reader;
  readonly writer: Writer;
  readonly groups: Groups;

  constructor(sodium: Sodium, device: Surroundings) {
    this.crypto = new Primitives(sodium);
    this.files = fileCipher(this.crypto);
    const context = { ...device, crypto: this.crypto };
    const directory = (this.directory = new Directory(context));
    const own = (this.own = new OwnKeys(context, directory));
    const rosters = (this.rosters = new Rosters(context, directory));
    const reader = (this.reader = new Reader(context, directory, own, rosters));
    this.writer = new Writer(context, directory, own, rosters, reader);
    this.groups = new Groups(
      context,
      directory,
      own,
      rosters,
      reader,
      this.writer,
    );
    this.linking = new Linking(context, own);
  }

  noticesIn(conversationId: string, run: Run): Notice[] {
    const checked = this.rosters.peek(conversationId);
    return checked ? noticesIn(this.directory, checked, run) : [];
  }

  /** Signs a statement, such as a call's DTLS fingerprint, with this device's key. */
  sign(statement: string): DeviceSignature {
    const { keys, signing } = this.own.linkedDevice;
    const signature = this.crypto.sign("statement", statement, signing);
    return { deviceId: keys.id, signature };
  }

  /** Whether one of the devices that someone has linked just now signed it. */
  async verify(
    userId: string,
    statement: string,
    { deviceId, signature }: DeviceSignature,
  ): Promise<boolean> {
    await this.directory.refresh([userId]);
    const signed = { purpose: "statement", value: statement, signature };
    const list = this.directory.latest(userId);
    return isSignedByDevice(this.crypto, list, deviceId, signed);
  }
}
