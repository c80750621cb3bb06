import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const SOURCE_PATH = 'src/assets/icon.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Sumikurabe/Images.xcassets';

const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

const CANVAS_DP = 108;
const VISIBLE_AREA_DP = 72;
const LEGACY_ICON_DP = 48;
/** The size at which Android 12 and later draw the launcher icon on their own launch screen. */
const LAUNCH_MARK_DP = 160;
const IOS_ICON_PX = 1_024;
const RENDER_SCALE = 20;
const SVG_DPI = 72;

const LAYER_STYLESHEETS = {
  background: '#foreground { display: none }',
  foreground: '#background { display: none }',
  // The launcher uses only the alpha channel of a themed icon.
  monochrome: `#background, #glow { display: none }
    #facade { fill: none; stroke: black; stroke-width: 2 }
    #unlit-floors { fill: black; stroke: black; opacity: 0.35 }
    #lit-floor { fill: black; stroke: black }`,
};

function renderCanvas(svg: Buffer, stylesheet?: string): Sharp {
  return sharp(svg, { density: SVG_DPI * RENDER_SCALE, svg: { stylesheet } });
}

function renderSquare(svg: Buffer, sizePx: number): Sharp {
  const marginPx = ((CANVAS_DP - VISIBLE_AREA_DP) / 2) * RENDER_SCALE;
  const edgePx = VISIBLE_AREA_DP * RENDER_SCALE;
  return renderCanvas(svg)
    .extract({ left: marginPx, top: marginPx, width: edgePx, height: edgePx })
    .resize(sizePx);
}

function renderCircle(svg: Buffer, sizePx: number): Sharp {
  const mask = `<svg width="${sizePx}" height="${sizePx}"><circle cx="50%" cy="50%" r="50%" /></svg>`;
  return renderSquare(svg, sizePx).composite([{ input: Buffer.from(mask), blend: 'dest-in' }]);
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeAndroidImages(svg: Buffer): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writePng(renderCircle(svg, LEGACY_ICON_DP * scale), `${mipmapDirectory}/ic_launcher.png`);
    for (const [layer, stylesheet] of Object.entries(LAYER_STYLESHEETS)) {
      const image = renderCanvas(svg, stylesheet).resize(CANVAS_DP * scale);
      await writePng(image, `${mipmapDirectory}/ic_launcher_${layer}.png`);
    }
    const launchMark = renderCircle(svg, LAUNCH_MARK_DP * scale);
    await writePng(launchMark, `${ANDROID_RESOURCES}/drawable-${density}/launch_mark.png`);
  }
}

async function writeIosImages(svg: Buffer): Promise<void> {
  // App Store Connect rejects an icon with an alpha channel.
  await writePng(
    renderSquare(svg, IOS_ICON_PX).removeAlpha(),
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  );
  for (const scale of IOS_SCALES) {
    const launchMark = renderCircle(svg, LAUNCH_MARK_DP * scale);
    await writePng(launchMark, `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`);
  }
}

async function buildIcons(): Promise<void> {
  const svg = await readFile(SOURCE_PATH);
  await writeAndroidImages(svg);
  await writeIosImages(svg);
  console.log(`Generated the icons and launch images from ${SOURCE_PATH}.`);
}

void buildIcons();
