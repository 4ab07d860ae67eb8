import type { LineOrigin } from '@tarelka/core/cooking/shopping/listLines';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Layout';

/** The recipe lines behind a row of the list, as they were written. */
export function ItemOrigins({ origins }: { origins: readonly LineOrigin[] }): ReactElement {
  const { language, formatNumber } = useFormatters();
  return (
    <Column testID="item-origins" gap="sm">
      {origins.map(({ line = {}, recipeName, scale = 1 }, index) => {
        const text = line[language] ?? Object.values(line)[0];
        return (
          <Column key={index}>
            {text ? <AppText>{text}</AppText> : null}
            <AppText variant="small" color="secondary">
              {scale === 1
                ? recipeName[language]
                : `${recipeName[language]} ×\u00a0${formatNumber(scale, 2)}`}
            </AppText>
          </Column>
        );
      })}
    </Column>
  );
}
