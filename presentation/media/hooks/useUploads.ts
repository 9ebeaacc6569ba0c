import { useRef, useState } from "react";
import type { Media } from "@/contract/api/media.contract";
import { uploadMedia } from "@/core/media/media.actions";
import type { PickedMedia } from "@/helpers/adapters/media-picker.adapter";

export interface Upload {
  /** From 0 to 1. */
  progress: number;
  error?: Error;
  retry(): void;
  cancel(): void;
}

interface Uploads {
  /** By the file's local address. */
  uploads: Record<string, Upload | undefined>;
  start(picked: PickedMedia): void;
}

/** Sends one file at a time: a cheap phone cannot resize many at once, nor a weak network carry them. */
export function useUploads(
  onUploaded: (localUrl: string, stored: Media) => void,
): Uploads {
  const [uploads, setUploads] = useState<Uploads["uploads"]>({});
  const queue = useRef(Promise.resolve());

  function start(picked: PickedMedia): void {
    const stopper = new AbortController();
    const report = (progress: number, error?: Error): void =>
      setUploads((others) => ({
        ...others,
        [picked.url]: {
          progress,
          error,
          retry: () => start(picked),
          cancel: () => stopper.abort(),
        },
      }));
    report(0);
    queue.current = queue.current
      .then(() => uploadMedia(picked, stopper.signal, report))
      .then(
        (stored) => onUploaded(picked.url, stored),
        (error: Error) => report(0, error),
      );
  }

  return { uploads, start };
}
