import { MAIN_NUTRIENT_KEYS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { buildMainNutrients, PURE_FAT_KCAL_PER_100G } from '@tarelka/core/food/nutrition/nutrients';
import {
  decideSubmissionEndpoint,
  type ProductSubmission,
  type SubmissionDecision,
} from '@tarelka/core/food/products/sharingEndpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callEndpoint } from '../../api/client';
import { DialogButton } from '../ui/DialogButton';

export function SubmissionActions({ submission }: { submission: ProductSubmission }): ReactElement {
  const { t } = useTranslation();
  const { label, product } = submission;
  const sendDecision = (body: SubmissionDecision): Promise<unknown> =>
    callEndpoint(decideSubmissionEndpoint, { params: submission, body });

  function renderDecision(
    decision: 'accept' | 'reject' | 'remove',
    textKey: string = decision,
  ): ReactElement {
    return (
      <DialogButton
        label={t(`products.decisions.${textKey}.label`)}
        className={textKey === 'reject' || textKey === 'remove' ? 'error' : undefined}
        onSubmit={() => sendDecision({ decision })}
      >
        <p className="secondary">{t(`products.decisions.${textKey}.effect`)}</p>
      </DialogButton>
    );
  }

  if (label)
    return (
      <div className="row">
        {renderDecision('accept')}
        {renderDecision('reject')}
      </div>
    );
  return (
    <div className="row">
      {product && (
        <DialogButton
          label={t('products.decisions.correct.label')}
          onSubmit={(readField) =>
            sendDecision({
              decision: 'correct',
              per100g: buildMainNutrients((key) =>
                readField(key) ? Number(readField(key)) : null,
              ),
            })
          }
        >
          <p className="secondary">{t('products.decisions.correct.effect')}</p>
          <div className="columns">
            {MAIN_NUTRIENT_KEYS.map((key) => (
              <label key={key}>
                {t(`products.nutrients.${key}`)}
                <input
                  name={key}
                  type="number"
                  step="any"
                  min={0}
                  max={key === 'kcal' ? PURE_FAT_KCAL_PER_100G : 100}
                  required={key === 'kcal'}
                  defaultValue={product.per100g[key] ?? ''}
                />
              </label>
            ))}
          </div>
        </DialogButton>
      )}
      {renderDecision('reject', 'dismiss')}
      {product && renderDecision('remove')}
    </div>
  );
}
