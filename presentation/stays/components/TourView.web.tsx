import type { ReactNode } from "react";

export default function TourView({
  url,
  title,
}: {
  url: string;
  title: string;
}): ReactNode {
  return (
    <iframe
      src={url}
      title={title}
      sandbox="allow-scripts allow-same-origin"
      allow="fullscreen"
      referrerPolicy="no-referrer"
      className="h-full w-full border-0"
    />
  );
}
