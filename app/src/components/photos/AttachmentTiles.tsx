import { useState } from "react";
import type { PhotoAttachmentsState } from "../../hooks/photos/usePhotoAttachments";
import { Row } from "../ui/Layout";
import { AttachmentTile } from "./AttachmentTile";
import { PhotoViewer } from "./PhotoViewer";

/** The picked photos of a form, without the buttons that add more. Renders nothing while there are none. */
export function AttachmentTiles({ attachments }: { attachments: PhotoAttachmentsState }) {
  const { items, photoKeys, retry, remove } = attachments;
  const [openKey, setOpenKey] = useState<string | null>(null);
  if (items.length === 0) return null;
  return (
    <Row gap="sm" wrap>
      {items.map((item, index) => (
        <AttachmentTile
          key={item.id}
          item={item}
          number={index + 1}
          count={items.length}
          onOpen={() => setOpenKey(item.photoKey)}
          onRetry={() => retry(item.id)}
          onRemove={() => remove(item.id)}
        />
      ))}
      {openKey ? (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={photoKeys.indexOf(openKey)}
          onClose={() => setOpenKey(null)}
        />
      ) : null}
    </Row>
  );
}
