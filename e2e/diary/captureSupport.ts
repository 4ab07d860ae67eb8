import type { Locator, Page } from '@playwright/test';
import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { createSamplePhoto } from '@tarelka/dev-server/samplePhoto';
import type { TestServer } from '@tarelka/dev-server/testServer';
import { listRecords } from '@tarelka/server/modules/platform/sync/serverRecords';
import { getLaunchOptions } from '../support/browser';

export const FAKE_CAMERA_OPTIONS = {
  launchOptions: getLaunchOptions(['--use-fake-device-for-media-stream']),
};

export function getTabPath(tab: string): string {
  return `/add-food?date=${getLocalDate(getTestTime())}&meal=lunch&tab=${tab}`;
}

export async function chooseGalleryPhoto(button: Locator, buffer?: Buffer): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({
    name: 'plate.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await createSamplePhoto()),
  });
}

export async function listSyncedEntries({ context }: TestServer, user: { id: string }) {
  const records = await listRecords(context.database, context, 'diaryEntries', user.id);
  return records
    .map(({ id, values }) => ({ id, ...values }))
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}

/** Replaces the browser's recognizer, which needs a hosted service. Each start plays one utterance. */
export function installSpeechRecognizer(
  page: Page,
  utterances: ({ transcript: string } | { error: string })[],
) {
  return page.addInitScript((queue) => {
    class ScriptedRecognition extends EventTarget {
      declare lang: string;

      start() {
        const utterance = queue.shift()!;
        document.body.dataset.recognitionLanguage = this.lang;
        const event =
          'error' in utterance
            ? Object.assign(new Event('error'), utterance)
            : Object.assign(new Event('result'), { resultIndex: 0, results: [[utterance]] });
        this.dispatchEvent(event);
      }

      stop() {
        this.dispatchEvent(new Event('end'));
      }

      abort() {}
    }
    Object.assign(window, { webkitSpeechRecognition: ScriptedRecognition });
  }, utterances);
}
