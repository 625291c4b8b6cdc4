import { BACKUP_HEADER_LINE, formatBackupLines } from '@/storage/formats/backupLines';
import { buildId } from '@dev/fixtures/builders';

import type { ScreenState } from './screenState';
import { SINGLE_PLAYER_SEED, SQUAD_SEED } from './seeds';
import { chooseBackupFile, fillField } from '../support/steps';

const seed = SINGLE_PLAYER_SEED;

const otherPhoneBackup =
  BACKUP_HEADER_LINE +
  formatBackupLines([{ type: 'profile', profile: { firstPlayerAliases: [buildId('other')] } }]);

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'Settings', seed, url: '/settings', expectedButton: 'Help' },
  {
    name: 'the storage notice',
    seed: { devOptions: { isWriteFailing: true } },
    url: '/settings',
    steps: ['mph'],
    expectedButton: 'Retry',
  },
  {
    name: 'the radar sheet',
    seed,
    url: '/settings',
    steps: [/^Match my radar/],
    expectedButton: 'Remove match',
  },
  {
    name: 'the radar sheet with an error',
    seed,
    url: '/settings',
    steps: [/^Match my radar/, ({ page }) => fillField(page, 'on a radar', '999'), 'Save'],
    expectedButton: 'Save',
  },
  {
    name: 'the radar sheet without swings',
    url: '/settings',
    steps: [/^Match my radar/],
    expectedButton: 'Close',
  },
  { name: 'the language sheet', url: '/settings', steps: [/^Language/], expectedButton: 'Done' },
  {
    name: 'the appearance sheet',
    url: '/settings',
    steps: [/^Appearance/],
    expectedButton: 'Close',
  },
  {
    name: 'the delete-all sheet',
    url: '/settings',
    steps: ['Delete all data'],
    expectedButton: 'Delete everything',
  },
  { name: 'the backup screen', seed: SQUAD_SEED, url: '/data', expectedButton: 'Export CSV' },
  { name: 'the backup screen without swings', url: '/data', expectedButton: 'Choose backup file' },
  {
    name: 'a created backup',
    seed,
    url: '/data',
    steps: ['Create backup file', ({ page }) => page.getByText('File created').waitFor()],
    expectedButton: 'Create backup file',
  },
  {
    name: 'a rejected backup file',
    seed,
    url: '/data',
    steps: [
      ({ page }) => chooseBackupFile(page, 'notes'),
      ({ page }) => page.getByRole('alert').waitFor(),
    ],
    expectedButton: 'Choose backup file',
  },
  {
    name: 'the identity question of a restore',
    seed,
    url: '/data',
    steps: [({ page }) => chooseBackupFile(page, otherPhoneBackup)],
    expectedButton: 'Someone else',
  },
  {
    name: 'the restore of a truncated backup',
    seed,
    url: '/data',
    steps: [
      ({ page }) => chooseBackupFile(page, otherPhoneBackup),
      'Same person',
      ({ page }) => page.getByText('Added: 0').waitFor(),
    ],
    expectedButton: 'Choose backup file',
  },
  { name: 'Help', url: '/help', expectedButton: 'Back' },
  { name: 'the not-found screen', url: '/unknown', expectedButton: 'Go to Measure' },
];
