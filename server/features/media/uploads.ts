import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer from "multer";
import { fileTooLarge, noFile } from "./media.texts";

const MEGABYTE = 1024 * 1024;
/** Room for a poster and the multipart framing. */
const EXTRA_MB = 2;

type Parts = Record<string, Express.Multer.File[] | undefined>;

/** Hands `keep` the paths of a request's files, which exist only until it returns. */
export async function receiveFiles<Result>(
  { request, response }: { request: Request; response: Response },
  maxMb: number,
  keep: (file: string, poster: string | undefined) => Promise<Result>,
): Promise<Result> {
  if (Number(request.get("content-length")) > (maxMb + EXTRA_MB) * MEGABYTE)
    throw fileTooLarge(maxMb);

  const dest = await mkdtemp(path.join(tmpdir(), "somogo-upload-"));
  const parse = multer({
    dest,
    limits: { fileSize: maxMb * MEGABYTE, fields: 0 },
  }).fields(["file", "poster"].map((name) => ({ name, maxCount: 1 })));
  try {
    await promisify(parse)(request, response).catch(
      (error: NodeJS.ErrnoException) => {
        // A full disk is our fault; a malformed or interrupted body is not.
        if (error.syscall) throw error;
        throw error.code === "LIMIT_FILE_SIZE" ? fileTooLarge(maxMb) : noFile();
      },
    );
    const { file, poster } = (request.files ?? {}) as Parts;
    if (!file?.[0]) throw noFile();
    return await keep(file[0].path, poster?.[0]?.path);
  } finally {
    await rm(dest, { recursive: true, force: true });
  }
}
