import type { Phone } from '../../support/phone';
import type { Scenes } from '../scene';

type Fractions = [x: number, y: number];

/** Drags between two points, given as fractions of the canvas. */
async function dragOnCanvas({ page }: Phone, from: Fractions, to: Fractions) {
  const box = await page.getByRole('img', { name: 'Photo' }).boundingBox();
  if (!box) throw new Error('the canvas is not visible');
  await page.mouse.move(box.x + box.width * from[0], box.y + box.height * from[1]);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * to[0], box.y + box.height * to[1], { steps: 5 });
  await page.mouse.up();
}

function selectOption({ page }: Phone, name: string) {
  return page.getByRole('radio', { name }).click();
}

export const scenes: Scenes = {
  'annotate-reopened': async (phone, capture) => {
    const [{ projectId }] = await phone.signIn({ projects: [{ name: 'Dock Street Block B' }] });
    await phone.open(`/projects/${projectId}/capture`);
    await phone.press('Record');
    await phone.press(/^Photo$/);
    await phone.press('Shutter');
    await phone.waitForText('Drag to point at something');
    await capture('annotate-new');

    await selectOption(phone, 'Zoom');
    await phone.press('Zoom in');
    await phone.press('Zoom in');
    await capture('annotate-zoom');

    await selectOption(phone, 'Text');
    await phone.page.getByRole('textbox', { name: 'Label' }).fill('Toe board missing');
    await capture('annotate-label');
    await phone.press('Add label');
    await dragOnCanvas(phone, [0.5, 0.5], [0.33, 0.22]);
    await selectOption(phone, 'Circle');
    await selectOption(phone, 'Red');
    await dragOnCanvas(phone, [0.48, 0.5], [0.88, 0.68]);
    await selectOption(phone, 'Arrow');
    await selectOption(phone, 'Yellow');
    await dragOnCanvas(phone, [0.28, 0.29], [0.52, 0.49]);
    await capture('annotate-marked');

    await phone.press('Close');
    await capture('annotate-discard');
    await phone.press('Keep editing');
    await phone.set('queryFaults', { failingPattern: 'insert into "drafts"' });
    await phone.press('Done');
    await phone.waitForText('The photo wasn’t updated');
    await capture('annotate-save-failed');

    await phone.set('queryFaults', { failingPattern: null });
    await phone.press('Done');
    await phone.press('Photo 1');
    await capture('capture-annotated-photo');
    await phone.press('Mark up');
    await phone.waitForText('crops to view');
  },

  'annotate-not-downloaded': async (phone, capture) => {
    const projects = [
      { name: 'Dock Street Block B', entries: [{ clips: [], photos: ['crack' as const] }] },
    ];
    const [{ entries }] = await phone.signIn({ projects });
    await phone.set('queryFaults', { heldPattern: 'from "drafts"' });
    await phone.open(`/annotate?photoId=${entries[0].photoIds[0]}`);
    await capture('annotate-loading');
    await phone.set('queryFaults', {
      heldPattern: null,
      failingPattern: 'where "media_files"."id" =',
    });
    await phone.waitForText('The original isn’t on this phone yet');
  },
};
