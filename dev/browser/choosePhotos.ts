import type { Page } from "playwright-core";

/** The colours of the sky, the horizon and two rows of hills. */
const PALETTES = [
  ["#F6A15B", "#FDE3B8", "#A8431C", "#5E2412"],
  ["#3F8FD2", "#CDE8F6", "#C9743A", "#8A4420"],
  ["#2B2350", "#E8795A", "#3A1F2B", "#1A1018"],
  ["#7DB7D9", "#F4F1E4", "#7E8B4E", "#4A5A33"],
];

/** Draws a landscape as a JPEG file. `index` varies the picture. */
export async function drawPhoto(page: Page, index: number, width = 1200): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    ({ colors, phase, canvasWidth }) => {
      const canvas = document.createElement("canvas");
      canvas.width = canvasWidth;
      canvas.height = canvasWidth * 0.75;
      const context = canvas.getContext("2d") as CanvasRenderingContext2D;
      context.scale(canvasWidth / 400, canvasWidth / 400);
      const sky = context.createLinearGradient(0, 0, 0, 200);
      sky.addColorStop(0, colors[0]);
      sky.addColorStop(1, colors[1]);
      context.fillStyle = sky;
      context.fillRect(0, 0, 400, 300);
      for (let row = 0; row < 2; row++) {
        context.fillStyle = colors[row + 2];
        context.beginPath();
        context.moveTo(0, 300);
        for (let x = 0; x <= 400; x += 4) {
          context.lineTo(x, 170 + row * 55 + 22 * Math.sin(x / (45 + row * 30) + phase));
        }
        context.lineTo(400, 300);
        context.fill();
      }
      return canvas.toDataURL("image/jpeg");
    },
    { colors: PALETTES[index % PALETTES.length], phase: index, canvasWidth: width },
  );
  return Buffer.from(dataUrl.split(",")[1], "base64");
}

/** Presses "Library" on the entry screen, and answers the file chooser with `buffers`. */
export async function choosePhotos(page: Page, buffers: Buffer[]): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Library" }).click();
  const files = buffers.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: "image/jpeg",
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}
