import { publicNameSchema } from '@tarelka/core/community/feed/memberEndpoints';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createFormResolver } from '../../../hooks/platform/common/formResolver';
import { createTextFieldSchema } from '../../../hooks/platform/common/formSchemas';
import { useAction } from '../../../hooks/platform/common/useAction';
import { acceptTerms } from '../../../stores/community/feed/memberStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';

const RULES = [
  ['kindness', 'heart-outline'],
  ['safety', 'shield-checkmark-outline'],
  ['privacy', 'lock-closed-outline'],
] as const;
const formSchema = z.object({ name: createTextFieldSchema(publicNameSchema) });

interface TermsSheetProps {
  name: string;
  onAccept: () => void;
  onClose: () => void;
}

export function TermsSheet({ name, onAccept, onClose }: TermsSheetProps): ReactElement {
  const { t } = useTranslation('community');
  const form = useForm({ resolver: createFormResolver(formSchema), defaultValues: { name } });
  const acceptance = useAction(
    form.handleSubmit(async (values) => {
      await acceptTerms(values.name);
      onClose();
      onAccept();
    }),
  );
  return (
    <Sheet title={t('terms.title')} onClose={onClose}>
      {RULES.map(([rule, icon]) => (
        <Row key={rule} gap="md">
          <IconTile name={icon} />
          <AppText variant="small" isFlexible>
            {t(`terms.${rule}`)}
          </AppText>
        </Row>
      ))}
      <FormField
        control={form.control}
        name="name"
        label={t('profile.name')}
        autoComplete="nickname"
      />
      <Button label={t('terms.accept')} isBusy={acceptance.isPending} onPress={acceptance.run} />
      <Button variant="text" label={t('terms.read')} onPress={() => router.push('/legal/terms')} />
    </Sheet>
  );
}
