import { renderSVG } from "uqr";

/** The light margin, in modules, that scanners need. */
const QUIET_ZONE_SIZE = 2;

/** Returns `text` as a black-on-white QR code in SVG markup, which scales to its container. */
export function renderQrCode(text: string): string {
  return renderSVG(text, { ecc: "M", border: QUIET_ZONE_SIZE });
}
