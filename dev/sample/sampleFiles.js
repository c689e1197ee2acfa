const IMAGE_SIZE = 360;
const BMP_HEADER_BYTES = 54;
const DIAL_SWEEP_RAD = 1.5 * Math.PI;
const TICK_COUNT = 20;

// A BMP stores each color as blue, green, red.
const PANEL_COLOR = [104, 122, 92];
const BEZEL_COLOR = [176, 170, 164];
const DIAL_COLOR = [238, 244, 245];
const MARK_COLOR = [30, 26, 24];
const NEEDLE_COLOR = [40, 40, 190];

/** Returns the bytes of a one-page PDF with the heading `title`. */
export async function buildSamplePdf(title) {
  // Loaded on first use, because most launches seed nothing.
  const { PDFDocument } = require("@cantoo/pdf-lib");
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  page.drawText(title, { x: 56, y: 760, size: 22 });
  page.drawText("Sample document", { x: 56, y: 730, size: 12 });
  return pdf.save({ useObjectStreams: false });
}

/** Returns the bytes of a BMP image of a gauge whose needle is at `fraction` of its scale. */
export function buildGaugeImage(fraction) {
  const bytes = new Uint8Array(BMP_HEADER_BYTES + 3 * IMAGE_SIZE ** 2);
  writeBmpHeader(new DataView(bytes.buffer));
  const needleRad = (fraction - 0.5) * DIAL_SWEEP_RAD;
  for (let index = 0; index < IMAGE_SIZE ** 2; index += 1) {
    const x = (2 * (index % IMAGE_SIZE)) / IMAGE_SIZE - 1;
    const y = (2 * Math.floor(index / IMAGE_SIZE)) / IMAGE_SIZE - 1;
    const color = getGaugeColor(Math.hypot(x, y), Math.atan2(x, y), needleRad);
    bytes.set(color, BMP_HEADER_BYTES + 3 * index);
  }
  return bytes;
}

/** `radius` is 1 at the image's edge, and angles run clockwise from the top. */
function getGaugeColor(radius, angleRad, needleRad) {
  if (radius > 0.86) return PANEL_COLOR;
  if (radius > 0.76) return BEZEL_COLOR;
  if (radius < 0.07) return MARK_COLOR;
  if (radius * Math.abs(angleRad - needleRad) < 0.06 * (0.66 - radius)) return NEEDLE_COLOR;
  const tickIndex = (angleRad / DIAL_SWEEP_RAD) * TICK_COUNT;
  const isOnScale =
    radius > 0.6 && radius < 0.71 && Math.abs(Math.round(tickIndex)) <= TICK_COUNT / 2;
  return isOnScale && Math.abs(tickIndex - Math.round(tickIndex)) < 0.06 ? MARK_COLOR : DIAL_COLOR;
}

function writeBmpHeader(view) {
  view.setUint16(0, 0x424d); // "BM"
  view.setUint32(2, view.byteLength, true);
  view.setUint32(10, BMP_HEADER_BYTES, true);
  view.setUint32(14, 40, true); // size of BITMAPINFOHEADER
  view.setInt32(18, IMAGE_SIZE, true);
  view.setInt32(22, IMAGE_SIZE, true);
  view.setUint16(26, 1, true); // color planes
  view.setUint16(28, 24, true); // bits per pixel
}
