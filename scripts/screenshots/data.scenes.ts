import { BACKUP_HEADER_LINE, formatBackupLines } from '@/storage/formats/backupLines';
import { buildId } from '@dev/fixtures/builders';

import { defineScene } from './defineScene';
import { REGULAR_PLAYER } from './seeds';
import { pressButton } from '../../e2e/support/steps';

const url = '/data';

defineScene('data-empty', ({ app }) => app.openApp({ url }));

defineScene('data-exported', async ({ app, page }) => {
  await app.openApp({ ...REGULAR_PLAYER, url });
  await pressButton(page, 'Create backup file');
  await page.getByText('File created').waitFor();
});

defineScene('data-restored', async ({ app, page }) => {
  await app.openApp({ url });
  page.once('filechooser', (chooser) =>
    chooser.setFiles('dev/fixtures/formatVersion1/backup.jsonl'),
  );
  await pressButton(page, 'Choose backup file');
  await page.getByText('Restore finished').waitFor();
});

defineScene('data-wrong-file', async ({ app, page }) => {
  await app.openApp({ ...REGULAR_PLAYER, url });
  page.once('filechooser', (chooser) => chooser.setFiles(__filename));
  await pressButton(page, 'Choose backup file');
  await page.getByRole('alert').waitFor();
});

defineScene('data-identity-question', async ({ app, page }) => {
  await app.openApp({ ...REGULAR_PLAYER, url });
  const profile = { firstPlayerAliases: [buildId('otherPhone')] };
  const buffer = Buffer.from(
    BACKUP_HEADER_LINE + formatBackupLines([{ type: 'profile', profile }]),
  );
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'backup.jsonl', mimeType: 'text/plain', buffer }),
  );
  await pressButton(page, 'Choose backup file');
  await page.getByText('Is this the same person?').waitFor();
});
