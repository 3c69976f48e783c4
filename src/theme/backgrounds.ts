/** A radial gradient in a 390 × 844 view box, which is stretched over the screen. */
export interface BackgroundGradient {
  color: string;
  opacity: number;
  cx: number;
  cy: number;
  rx: number;
  ry: number;
}

export const lightGradients: BackgroundGradient[] = [
  { color: "#F6E3C4", opacity: 0.9, cx: 50, cy: 70, rx: 300, ry: 300 },
  { color: "#F0C9CE", opacity: 0.85, cx: 370, cy: 170, rx: 250, ry: 300 },
  { color: "#D8CFEC", opacity: 0.8, cx: 60, cy: 470, rx: 290, ry: 310 },
  { color: "#BFD6EA", opacity: 0.85, cx: 385, cy: 620, rx: 250, ry: 290 },
  { color: "#C7DBCD", opacity: 0.85, cx: 80, cy: 830, rx: 280, ry: 230 },
];

export const darkGradients: BackgroundGradient[] = [
  { color: "#5A3647", opacity: 0.4, cx: 360, cy: 130, rx: 280, ry: 320 },
  { color: "#43396B", opacity: 0.4, cx: 30, cy: 450, rx: 300, ry: 340 },
  { color: "#2A4A66", opacity: 0.4, cx: 380, cy: 700, rx: 280, ry: 320 },
];

export const recordingGradients: BackgroundGradient[] = [
  { color: "#43396B", opacity: 0.45, cx: 195, cy: 380, rx: 260, ry: 270 },
];
