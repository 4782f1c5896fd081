import { useEffect, useState } from "react";
import { fetchPhoto } from "../api/client";
import { useClient } from "../hooks/useClient";

/** A thumbnail that opens at full size. The photo needs an ID token, which an `img` cannot send. */
export function ReportedPhoto({ photoKey, label }: { photoKey: string; label: string }) {
  const client = useClient();
  const [url, setUrl] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    let isActive = true;
    let objectUrl: string | undefined;
    fetchPhoto(client, photoKey).then(
      (blob) => {
        if (!isActive) return;
        objectUrl = URL.createObjectURL(blob);
        setUrl(objectUrl);
      },
      () => setHasFailed(true),
    );
    return () => {
      isActive = false;
      if (objectUrl) URL.revokeObjectURL(objectUrl);
    };
  }, [client, photoKey]);

  if (!url) return <span className="photo">{hasFailed ? "Photo unavailable" : null}</span>;
  return (
    <a className="photo" href={url} target="_blank" rel="noreferrer">
      <img src={url} alt={label} />
    </a>
  );
}
