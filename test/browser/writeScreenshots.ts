import path from 'node:path';
import { parseArgs } from 'node:util';

import { LANGUAGES } from '@/i18n';

import { SAMPLE_BUTTONS } from './scenes/buttonSets';
import { FULL_CONTENT, SCENE_GROUPS } from './scenes/sceneGroups';
import { findViewportDefects } from './support/findSceneDefects';
import { openApp } from './support/openApp';
import { startPreview } from './support/startPreview';
import { VIEWPORTS } from './support/viewports';
import { REPOSITORY_ROOT } from '../build/expoCli';

const DOCS_DIRECTORY = path.join(REPOSITORY_ROOT, 'docs/screenshots');
const DOCS_IMAGE_NAMES = [
  'connect',
  'remote',
  'remote-ja',
  'remote-live',
  'camera',
  'say',
  'settings',
  'speech-setup',
  'action-setup',
  'joint-map',
];
/** Shown only. Every scene connects to 127.0.0.1. */
const SAMPLE_ADDRESSES = ['192.168.1.40', '192.168.1.41', '10.0.0.12'];

async function writeImage(app, viewport, filePath) {
  await app.setViewport(viewport);
  await app.page.screenshot({ path: filePath, animations: 'disabled' });
}

async function visitScenes(preview, sceneGroups, getOptions, captureScene) {
  for (const language of LANGUAGES) {
    for (const { options, showScenes } of sceneGroups) {
      const app = await openApp(preview, {
        language,
        deviceScaleFactor: 2,
        ...getOptions(language),
        ...options,
      });
      await showScenes(app, (sceneName) => captureScene(app, sceneName, language)).finally(
        app.close,
      );
    }
  }
}

function writeDocsImages(preview) {
  const getOptions = (language) => ({
    buttons: SAMPLE_BUTTONS[language],
    recentAddresses: SAMPLE_ADDRESSES,
  });
  return visitScenes(preview, SCENE_GROUPS, getOptions, async (app, sceneName, language) => {
    const imageName = language === 'en' ? sceneName : `${sceneName}-${language}`;
    if (DOCS_IMAGE_NAMES.includes(imageName)) {
      await writeImage(app, VIEWPORTS.phone, path.join(DOCS_DIRECTORY, `${imageName}.png`));
      console.log(imageName);
    }
  });
}

function writeReviewImages(preview, outputDirectory, titlePattern) {
  return visitScenes(
    preview,
    SCENE_GROUPS.filter(({ title }) => titlePattern.test(title)),
    () => FULL_CONTENT,
    async (app, sceneName, language) => {
      console.log(`${sceneName} (${language})`);
      for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
        const filePath = path.join(
          outputDirectory,
          `${language}-${viewportName}`,
          `${sceneName}.png`,
        );
        const defects = await findViewportDefects(app, viewport);
        defects.forEach((defect) => console.log(`  ${viewportName}: ${defect}`));
        await writeImage(app, viewport, filePath);
      }
    },
  );
}

/**
 * Regenerates the images in the docs. With `--all <directory>` it writes every scene there and
 * prints its layout defects. `--group <pattern>` limits that to the groups with a matching title.
 */
async function writeScreenshots() {
  const { values } = parseArgs({
    options: { all: { type: 'string' }, group: { type: 'string', default: '' } },
  });
  const preview = await startPreview();
  try {
    await (values.all
      ? writeReviewImages(preview, values.all, new RegExp(values.group, 'i'))
      : writeDocsImages(preview));
  } finally {
    await preview.close();
  }
}

void writeScreenshots();
