import { images } from '../adapters/images.js';
import bearingUrl from './scenes/bearing.svg';
import gaugeUrl from './scenes/gauge.svg';
import pumpUrl from './scenes/pump.svg';

const SCENE_URLS = [pumpUrl, bearingUrl, gaugeUrl];
const CAPTURE_OPTIONS = { maxEdgePx: 2400, quality: 0.92 };

export function getSceneUrl(sceneIndex) {
    return SCENE_URLS[sceneIndex % SCENE_URLS.length];
}

/** Resolves to the URI of a temporary JPEG of the scene. */
export async function captureScene(sceneIndex) {
    const { uri } = await images.resizeImage(getSceneUrl(sceneIndex), CAPTURE_OPTIONS);
    return uri;
}
