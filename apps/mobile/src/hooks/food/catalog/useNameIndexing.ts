import { extendNameIndex } from '@tarelka/core/food/parsing/matching/lexicon';
import { useEffect } from 'react';
import { useCatalog } from '../../../stores/food/catalog/catalogStore';
import { useFormatters } from '../../platform/common/useFormatters';

const BATCH_INTERVAL_MS = 30;

/** Builds the parser's name index in short tasks, so that the first keystroke need not build it. */
export function useNameIndexing(): void {
  const catalog = useCatalog();
  const { language } = useFormatters();
  useEffect(() => {
    if (!catalog) return;
    const timer = setInterval(() => {
      if (extendNameIndex(catalog, language)) clearInterval(timer);
    }, BATCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [catalog, language]);
}
