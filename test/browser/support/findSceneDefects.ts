import { openApp } from './openApp';
import { VIEWPORTS } from './viewports';
import { FULL_CONTENT } from '../scenes/sceneGroups';

/** A layout that is still settling is measured again. A real defect persists. */
const MAX_MEASUREMENT_COUNT = 10;

export async function findViewportDefects(app, viewport) {
  let defects;
  for (let count = 0; count < MAX_MEASUREMENT_COUNT && defects?.length !== 0; count += 1) {
    await app.setViewport(viewport);
    defects = await app.page.evaluate(
      (insets) => globalThis.findLayoutDefects(insets),
      viewport.insets,
    );
  }
  return defects;
}

/** Returns the layout defects of each scene in each viewport, followed by the page's errors. */
export async function findSceneDefects(preview, { options, showScenes }, language) {
  const app = await openApp(preview, { language, ...FULL_CONTENT, ...options });
  const viewportEntries = Object.entries(VIEWPORTS);
  const defects = [];

  await showScenes(app, async (sceneName) => {
    // Each scene starts in the viewport in which the previous one ended, which saves a resize.
    viewportEntries.reverse();
    for (const [viewportName, viewport] of viewportEntries) {
      const prefix = `${sceneName} (${language}, ${viewportName})`;
      const viewportDefects = await findViewportDefects(app, viewport);
      defects.push(...viewportDefects.map((defect) => `${prefix}: ${defect}`));
    }
  }).finally(app.close);

  return [...defects, ...app.pageErrors];
}
