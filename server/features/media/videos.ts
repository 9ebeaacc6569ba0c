import { open, type FileHandle } from "node:fs/promises";
import { notAVideo } from "./media.texts";

/** MP4 and MOV files are trees of boxes, each of which starts with its size and its type. */
interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

const MAX_BOXES = 5000;
const PARENTS = ["moov", "trak", "mdia"];
/** Android writes the place in `udta`, iOS in `meta`, and editors in an XMP `uuid` box. */
const METADATA = ["udta", "meta", "uuid"];

async function readAt(file: FileHandle, position: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(16), 0, 16, position)).buffer;
}

async function listBoxes(
  file: FileHandle,
  from: number,
  to: number,
  boxes: Box[] = [],
): Promise<Box[]> {
  for (let start = from; start + 8 <= to;) {
    const header = await readAt(file, start);
    const type = header.toString("latin1", 4, 8);
    // A size of 1 means that a 64-bit size follows, and 0 that the box runs to the end.
    const isLong = header.readUInt32BE() === 1;
    const size = isLong
      ? Number(header.readBigUInt64BE(8))
      : header.readUInt32BE() || to - start;
    const [contentStart, end] = [start + (isLong ? 16 : 8), start + size];
    if (end < contentStart || end > to || boxes.length >= MAX_BOXES)
      throw notAVideo();
    boxes.push({ type, start, contentStart, end });
    if (PARENTS.includes(type)) await listBoxes(file, contentStart, end, boxes);
    start = end;
  }
  return boxes;
}

/** Checks that the file holds a video track, and blanks its metadata in place, so that no offset moves. */
export async function cleanVideo(path: string): Promise<void> {
  const file = await open(path, "r+");
  try {
    let hasPicture = false;
    for (const box of await listBoxes(file, 0, (await file.stat()).size)) {
      if (box.type === "hdlr") {
        const handler = await readAt(file, box.contentStart);
        hasPicture ||= handler.toString("latin1", 8, 12) === "vide";
      } else if (METADATA.includes(box.type)) {
        const blank = Buffer.alloc(box.end - box.contentStart);
        await file.write("free", box.start + 4);
        await file.write(blank, 0, blank.length, box.contentStart);
      }
    }
    if (!hasPicture) throw notAVideo();
  } finally {
    await file.close();
  }
}
