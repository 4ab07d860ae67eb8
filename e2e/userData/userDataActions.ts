import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { getButton } from '../support/actions';

export async function chooseFile(
  page: Page,
  name: string,
  content: string | Uint8Array,
  buttonName = 'Choose a file',
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function downloadFile(control: Locator): Promise<Buffer> {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return readFile(await download.path());
}
