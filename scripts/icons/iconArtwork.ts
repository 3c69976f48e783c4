/** The SVG layers of the app's icons, on a square canvas. */
export const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;

/** A closing quotation mark, which also reads as a speech bubble. */
const QUOTE_PATH =
  "M512 180A276 276 0 0 1 788 456C788 664 664 810 450 852C428 856 418 833 436 821C474 796 500 766 512 732A276 276 0 0 1 512 180Z";
const WAVEFORM_PATH = "M344 436V476M428 376V536M512 318V594M596 394V518M680 430V482";

export interface Palette {
  base: string;
  /** Top left, top right, bottom left, bottom right. */
  corners: [string, string, string, string];
  /** Top and bottom. */
  mark: [string, string];
}

export const LIGHT_PALETTE: Palette = {
  base: "#FAF4F2",
  corners: ["#F8DDB0", "#F2B9C3", "#CFC1F0", "#AFD0EC"],
  mark: ["#4A4356", "#221E2A"],
};

export const DARK_PALETTE: Palette = {
  base: "#131118",
  corners: ["#2E2630", "#5A3647", "#43396B", "#2A4A66"],
  mark: ["#FBE6D2", "#D2C8F2"],
};

function drawRadialGradient(color: string, x: number, y: number): string {
  const id = `radial-${x}-${y}`;
  return `
    <radialGradient id="${id}" gradientUnits="userSpaceOnUse" cx="${x}" cy="${y}" r="900">
      <stop stop-color="${color}" />
      <stop offset="0.3" stop-color="${color}" stop-opacity="0.8" />
      <stop offset="0.75" stop-color="${color}" stop-opacity="0.16" />
      <stop offset="1" stop-color="${color}" stop-opacity="0" />
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#${id})" />`;
}

export function drawBackground({
  base,
  corners: [topLeft, topRight, bottomLeft, bottomRight],
}: Palette): string {
  return `
    <rect width="100%" height="100%" fill="${base}" />
    ${drawRadialGradient(topLeft, 60, 40)}
    ${drawRadialGradient(topRight, 1000, 100)}
    ${drawRadialGradient(bottomLeft, 0, 860)}
    ${drawRadialGradient(bottomRight, 1024, 940)}`;
}

/** The waveform is cut out of the mark, so that it survives where a system uses only the alpha channel. */
export function drawMark([topColor, bottomColor]: Palette["mark"], scale: number): string {
  return `
    <linearGradient id="mark" x2="0" y2="1">
      <stop stop-color="${topColor}" />
      <stop offset="1" stop-color="${bottomColor}" />
    </linearGradient>
    <mask id="waveform">
      <rect width="100%" height="100%" fill="white" />
      <path d="${WAVEFORM_PATH}" stroke="black" stroke-width="48" stroke-linecap="round" />
    </mask>
    <g transform="translate(${CENTER} ${CENTER}) scale(${scale}) translate(-${CENTER} -${CENTER})">
      <path d="${QUOTE_PATH}" fill="url(#mark)" mask="url(#waveform)" />
    </g>`;
}
