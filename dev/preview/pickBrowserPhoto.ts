import type { PhotoSource } from "@/services/interfaces/photoPicker";

import { chooseBrowserFiles } from "./chooseBrowserFiles";

const PHOTO_SIZE = 512;
const JPEG_QUALITY = 0.8;

/** SVG paths from back to front: wall, hair, jumper, neck, face, fringe, eyes and mouth. */
const PORTRAIT_SHAPES = [
  { color: "#8FB8C9", path: "M0 0h512v512H0z" },
  { color: "#3D2B26", path: "M126 230a130 140 0 0 1 260 0v150H126z" },
  { color: "#D9825B", path: "M70 512a186 140 0 0 1 372 0z" },
  { color: "#D9A583", path: "M220 320h72v60a36 30 0 0 1-72 0z" },
  { color: "#EDBE9C", path: "M162 240a94 112 0 0 1 188 0a94 112 0 0 1-188 0z" },
  { color: "#3D2B26", path: "M156 226a100 112 0 0 1 200 0q-50-14-70-56q-50 50-130 56z" },
  { color: "#3D2B26", path: "M210 248a9 9 0 1 0 0-1zM284 248a9 9 0 1 0 0-1z" },
  { color: "#A8503F", path: "M226 294h60a30 24 0 0 1-60 0z" },
];

async function renderJpeg(draw: (context: OffscreenCanvasRenderingContext2D) => void): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(PHOTO_SIZE, PHOTO_SIZE);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("Canvas context is unavailable: contextId=2d");
  draw(context);
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

function drawPortrait(context: OffscreenCanvasRenderingContext2D): void {
  for (const { color, path } of PORTRAIT_SHAPES) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
}

function drawCenterSquare(context: OffscreenCanvasRenderingContext2D, image: ImageBitmap): void {
  const sideLength = Math.min(image.width, image.height);
  const left = (image.width - sideLength) / 2;
  const top = (image.height - sideLength) / 2;
  context.drawImage(image, left, top, sideLength, sideLength, 0, 0, PHOTO_SIZE, PHOTO_SIZE);
}

/** The library is the browser's file dialog. The camera returns a drawn portrait. */
export async function pickBrowserPhoto(source: PhotoSource): Promise<Uint8Array | null> {
  if (source === "camera") return renderJpeg(drawPortrait);
  const [file] = await chooseBrowserFiles({ accept: "image/*" });
  if (!file) return null;
  const image = await createImageBitmap(file);
  return renderJpeg((context) => drawCenterSquare(context, image));
}
