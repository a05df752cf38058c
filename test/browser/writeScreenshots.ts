import path from 'node:path';
import { parseArgs } from 'node:util';

import { LANGUAGES } from '@/i18n';

import { DOCS_SCENE_GROUPS } from './scenes/docsScenes';
import { FULL_CONTENT, SCENE_GROUPS } from './scenes/sceneGroups';
import { findViewportDefects } from './support/findSceneDefects';
import { openApp } from './support/openApp';
import { startPreview } from './support/startPreview';
import { VIEWPORTS } from './support/viewports';
import { REPOSITORY_ROOT } from '../build/expoCli';

const DOCS_DIRECTORY = path.join(REPOSITORY_ROOT, 'docs/screenshots');

async function writeImage(app, viewport, filePath) {
  await app.setViewport(viewport);
  await app.page.screenshot({ path: filePath, animations: 'disabled' });
}

async function visitScenes(preview, { options, showScenes }, defaultOptions, captureScene) {
  const app = await openApp(preview, { deviceScaleFactor: 2, ...defaultOptions, ...options });
  await showScenes(app, (sceneName) => captureScene(app, sceneName)).finally(app.close);
}

async function writeDocsImages(preview) {
  for (const sceneGroup of DOCS_SCENE_GROUPS) {
    await visitScenes(preview, sceneGroup, {}, async (app, sceneName) => {
      console.log(sceneName);
      await writeImage(app, VIEWPORTS.phone, path.join(DOCS_DIRECTORY, `${sceneName}.png`));
    });
  }
}

async function writeReviewImages(preview, outputDirectory, titlePattern) {
  for (const language of LANGUAGES) {
    for (const sceneGroup of SCENE_GROUPS.filter(({ title }) => titlePattern.test(title))) {
      await visitScenes(
        preview,
        sceneGroup,
        { language, ...FULL_CONTENT },
        async (app, sceneName) => {
          console.log(`${sceneName} (${language})`);
          for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
            const directory = path.join(outputDirectory, `${language}-${viewportName}`);
            const defects = await findViewportDefects(app, viewport);
            defects.forEach((defect) => console.log(`  ${viewportName}: ${defect}`));
            await writeImage(app, viewport, path.join(directory, `${sceneName}.png`));
          }
        },
      );
    }
  }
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
