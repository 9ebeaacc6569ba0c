import type { Readable } from "node:stream";
import type { Response } from "express";

/** Keeps the files of each upload, where every server process can reach them. */
export interface MediaStore {
  /** A reader sees the whole file, or none. */
  save(id: string, name: string, content: Buffer | Readable): Promise<void>;
  read(id: string, name: string): Promise<Buffer | undefined>;
  /** Answers the request with the file or the range asked for. Gives false if there is no such file. */
  send(id: string, name: string, response: Response): Promise<boolean>;
  /** Removes every file of an upload. */
  remove(id: string): Promise<void>;
}
