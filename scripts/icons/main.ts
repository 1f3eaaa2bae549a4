// Renders assets/logo.svg into the icons and launch images of both phone projects.
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import sharp, {type Sharp} from 'sharp';

import {lightColors} from '@/theme/colors';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/DongneYejeong/Images.xcassets';
const SCALE_BY_DENSITY = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
// An adaptive icon is 108 dp wide, of which a launcher shows the central 72.
const ADAPTIVE_SIZE = 108;
const LEGACY_SIZE = 48;
const LAUNCH_SIZE = 96;
const CORNER_RADII = {square: 0, rounded: 16, circle: 36};

const logoSvg = readFileSync('assets/logo.svg', 'utf8');

function renderSvg(content: string, viewBox: string, size: number): Sharp {
  const attributes = `viewBox="${viewBox}" width="${size}" height="${size}"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`),
  );
}

function renderIcon(shape: keyof typeof CORNER_RADII, size: number): Sharp {
  const background = `<rect x="18" y="18" width="72" height="72" rx="${CORNER_RADII[shape]}" fill="${lightColors.primary}"/>`;
  return renderSvg(
    `${background}<svg width="108" height="108">${logoSvg}</svg>`,
    '18 18 72 72',
    size,
  );
}

/** A themed Android icon uses only the alpha channel, so the clock face is cut out of the pin. */
function renderMonochromeLogo(size: number): Sharp {
  const mask = logoSvg.replaceAll(/stroke="#\w+"/g, 'stroke="#000000"');
  return renderSvg(
    `<mask id="logo">${mask}</mask><rect width="108" height="108" mask="url(#logo)"/>`,
    '0 0 108 108',
    size,
  );
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  mkdirSync(path.dirname(filePath), {recursive: true});
  await image.png().toFile(filePath);
}

async function main(): Promise<void> {
  for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writePng(`${directory}/ic_launcher.png`, renderIcon('rounded', LEGACY_SIZE * scale));
    await writePng(`${directory}/ic_launcher_round.png`, renderIcon('circle', LEGACY_SIZE * scale));
    await writePng(
      `${directory}/ic_launcher_foreground.png`,
      renderSvg(logoSvg, '0 0 108 108', ADAPTIVE_SIZE * scale),
    );
    await writePng(
      `${directory}/ic_launcher_monochrome.png`,
      renderMonochromeLogo(ADAPTIVE_SIZE * scale),
    );
    await writePng(`${directory}/launch_logo.png`, renderIcon('rounded', LAUNCH_SIZE * scale));
  }
  // Xcode derives every size from this image. The App Store rejects an alpha channel.
  await writePng(
    `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    renderIcon('square', 1024).removeAlpha(),
  );
  for (const scale of [2, 3]) {
    await writePng(
      `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`,
      renderIcon('rounded', LAUNCH_SIZE * scale),
    );
  }
}

void main();
