import type { Attachment } from '@tarelka/core/account/ai/aiService';
import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import type { ChatCompletionsAiService } from '../../account/ai/ChatCompletionsAiService';
import { ModelError } from '../../account/ai/modelErrors';
import { listTaskSamples } from './taskSamples';

const MAX_REPLY_LENGTH = 100;
/** The header of one second of 16-bit mono PCM at 16 kHz. */
const WAV_HEADER_HEX =
  '52494646247d000057415645666d74201000000001000100803e0000007d00000200100064617461007d0000';
const SILENT_AUDIO: Attachment = {
  mimeType: 'audio/wav',
  bytes: Buffer.concat([Buffer.from(WAV_HEADER_HEX, 'hex'), Buffer.alloc(32_000)]),
};

/**
 * Runs every task and passes one line per task to `printLine`. Resolves to whether all of them
 * worked; transcription is optional.
 */
export async function checkModel(
  model: ChatCompletionsAiService,
  photo: Attachment,
  printLine: (line: string) => void,
): Promise<boolean> {
  async function runCheck(
    name: string,
    sendRequest: () => Promise<unknown>,
    failureLabel = 'FAILED',
  ): Promise<boolean> {
    const startMs = performance.now();
    const printResult = (label: string, detail: string): void => {
      const seconds = ((performance.now() - startMs) / SECOND_MS).toFixed(1);
      printLine(`${label.padEnd(8)}${name.padEnd(24)}${seconds.padStart(5)} s  ${detail}`);
    };
    try {
      printResult('ok', JSON.stringify(await sendRequest()).slice(0, MAX_REPLY_LENGTH));
      return true;
    } catch (error) {
      if (!(error instanceof ModelError)) throw error;
      printResult(failureLabel, [error.message, error.response?.body].filter(Boolean).join(': '));
      return false;
    }
  }

  const results: boolean[] = [];
  for (const { task, input } of listTaskSamples(photo))
    results.push(await runCheck(task.name, () => model.runTask(task, input)));
  await runCheck('transcription', () => model.transcribeAudio(SILENT_AUDIO), 'absent');
  return results.every(Boolean);
}
