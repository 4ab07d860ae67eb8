import { expect, test, vi } from 'vitest';
import { createTestServices } from '../../../../test/createTestServices';
import { installServices } from '../../platform/common/servicesStore';
import { startReceivingShares, consumeSharedSource } from './incomingShareStore';

const recipeText = 'Toast\n2 slices bread\n10 g butter\nToast and spread.';
const file = { kind: 'pdf', uri: 'file:///cache/soup.pdf' } as const;

test.each([
  ['Try this! https://example.com/soup', { kind: 'link', text: 'https://example.com/soup' }],
  [recipeText, { kind: 'text', text: recipeText }],
  [file, file],
])('shared content opens the import once (%#)', (content, expectedSource) => {
  installServices({
    ...createTestServices(),
    subscribeToShares(onShare) {
      onShare(content);
      return () => undefined;
    },
  });
  const openImport = vi.fn();
  startReceivingShares(openImport);
  expect(openImport).toHaveBeenCalledOnce();
  expect([consumeSharedSource(), consumeSharedSource()]).toEqual([expectedSource, null]);
});
