// `npm run icons`: draws the native projects' icons from src/assets/logoPaths.js.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { launchBrowser } from '../dev/preview/automation/launchBrowser.js';
import { LIGHT_COLORS } from '../src/theme/tokens.js';
import { buildSvg, buildVectorDrawable } from './iconMarkup.js';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/ShiftWrench/Images.xcassets';
const ACCENT_COLOR = LIGHT_COLORS.accentFill;
const LAUNCH_LOGO = { glyphSize: 63, tile: { size: 96, color: ACCENT_COLOR } };

const ANDROID_ICONS_BY_PATH = {
    // A launcher's mask leaves at least the central circle of 66 dp visible.
    'drawable/ic_launcher_foreground.xml': { canvasSize: 108, glyphSize: 48 },
    'drawable/ic_notification.xml': { canvasSize: 24, glyphSize: 24 },
    // The splash screen crops its 288 dp icon to a circle of 192 dp.
    'drawable/launch_logo.xml': { canvasSize: 288, ...LAUNCH_LOGO },
    // API 24 and 25 have no adaptive icons.
    'mipmap-anydpi/ic_launcher.xml': {
        canvasSize: 48,
        glyphSize: 30,
        tile: { size: 44, color: ACCENT_COLOR },
    },
};

const IOS_APP_ICON = { canvasSize: 1024, glyphSize: 672 };
// The App Store rejects an alpha channel in the light icon. iOS draws the dark icon's background
// and colors the grayscale tinted icon.
const IOS_BACKGROUNDS_BY_APPEARANCE = { light: ACCENT_COLOR, dark: 'transparent', tinted: 'black' };

function writeIconFile(filePath, contents) {
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, contents);
    console.log(filePath);
}

async function renderPng(browser, icon, background) {
    const viewport = { width: icon.canvasSize, height: icon.canvasSize };
    const page = await browser.newPage({ viewport });
    await page.setContent(`<body style="margin: 0; background: ${background}">${buildSvg(icon)}`);
    return page.screenshot({ omitBackground: background === 'transparent' });
}

for (const [resourcePath, icon] of Object.entries(ANDROID_ICONS_BY_PATH)) {
    writeIconFile(`${ANDROID_RESOURCE_DIRECTORY}/${resourcePath}`, buildVectorDrawable(icon));
}
writeIconFile(
    `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/logo.svg`,
    buildSvg({ canvasSize: LAUNCH_LOGO.tile.size, ...LAUNCH_LOGO })
);

const browser = await launchBrowser();
try {
    for (const [appearance, background] of Object.entries(IOS_BACKGROUNDS_BY_APPEARANCE)) {
        writeIconFile(
            `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/${appearance}.png`,
            await renderPng(browser, IOS_APP_ICON, background)
        );
    }
} finally {
    await browser.close();
}
