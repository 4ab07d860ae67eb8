import { useEffect, useState } from 'react';
import { i18n } from '../../../i18n';
import { getServices } from '../../../stores/platform/common/servicesStore';

async function loadTranslations(): Promise<void> {
  for (const [language, namespaces] of Object.entries(await getServices().readTranslations()))
    for (const [namespace, messages] of Object.entries(namespaces))
      i18n.addResourceBundle(language, namespace, messages);
}

/** Returns true once every namespace is loaded. A failure goes to the error boundary. */
export function useTranslationLoading(): boolean {
  const [result, setResult] = useState<boolean | Error>(false);
  useEffect(() => void loadTranslations().then(() => setResult(true), setResult), []);
  if (typeof result !== 'boolean') throw result;
  return result;
}
