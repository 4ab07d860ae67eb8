import { create } from 'zustand';
import { getServices } from '../../platform/common/servicesStore';

export const useVoiceStore = create(() => ({ isAvailable: true }));

/** Voice is offered while the device has a recognizer and the microphone is not denied. */
export async function refreshVoiceAvailability(): Promise<void> {
  const { speech } = getServices();
  const permission = await speech.getPermission().catch(() => 'undetermined');
  useVoiceStore.setState({ isAvailable: permission !== 'denied' && speech.isAvailable() });
}
