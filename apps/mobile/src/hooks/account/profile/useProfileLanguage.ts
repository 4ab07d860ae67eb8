import { useEffect } from 'react';
import { applyProfileLanguage, useProfile } from '../../../stores/account/profile/profileStore';

export function useProfileLanguage(): void {
  const language = useProfile().data?.language;
  useEffect(() => {
    if (language) applyProfileLanguage(language);
  }, [language]);
}
