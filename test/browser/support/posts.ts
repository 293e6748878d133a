import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import type { FeedScope } from '@stillgrass/contract/posts';

/** The home feed of `openApp`. */
export const KOCHI: FeedScope = { district: 'kochi-in', cell: '99:762', mode: 'mosquito' };

export const postCard = (page: Page, caption: string) => page.getByRole('article').filter({ hasText: caption });

/** From the Community tab, on a phone that has not posted yet. */
export async function openPostForm(page: Page) {
  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByRole('button', { name: 'I agree' }).click();
}

export async function chooseFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function submitPost(page: Page, caption: string, photo?: Buffer) {
  await chooseFile(
    page,
    photo ??
      (await sharp({ create: { width: 64, height: 48, channels: 3, background: 'green' } })
        .jpeg()
        .toBuffer()),
  );
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
  await page.getByRole('button', { name: 'Post', exact: true }).click();
}
