import { useEffect, useState } from 'react';
import { getServices } from '../../../stores/platform/common/servicesStore';
import { useForegroundEffect } from '../../platform/common/useForegroundEffect';

type CameraPermission = 'pending' | 'granted' | 'denied';

/** Asks for the camera on mount, and notices a grant made later in the system settings. */
export function useCameraPermission(): CameraPermission {
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    getServices()
      .camera.requestPermission()
      .then(
        (status) => setPermission(status === 'granted' ? 'granted' : 'denied'),
        () => setPermission('denied'),
      );
  }, []);

  useForegroundEffect(() => {
    if (permission !== 'denied') return;
    getServices()
      .camera.getPermission()
      .then(
        (status) => status === 'granted' && setPermission(status),
        () => undefined,
      );
  });

  return permission;
}
