import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { waitForModalDismissal } from '../../platform/device/modalDismissal';
import type { ImportFile } from './types';

export async function pickImportFile(kind: 'pdf' | 'video'): Promise<ImportFile | null> {
  await waitForModalDismissal();
  if (kind === 'pdf') {
    const document = (await getDocumentAsync({ type: 'application/pdf', base64: false }))
      .assets?.[0];
    return document
      ? { kind, uri: document.uri, name: document.name, byteCount: document.size }
      : null;
  }
  const video = (await launchImageLibraryAsync({ mediaTypes: 'videos' })).assets?.[0];
  return video ? { kind, uri: video.uri, byteCount: video.fileSize } : null;
}
