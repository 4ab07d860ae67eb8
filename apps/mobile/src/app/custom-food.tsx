import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomFoodEditor } from '../components/diary/addFood/CustomFoodEditor';
import { QueryScreen } from '../components/ui/QueryView';
import { useSectionParameters } from '../hooks/diary/entries/useSectionParameters';
import { useFirstResult } from '../hooks/platform/common/useFirstResult';
import { useLabelSource, type LabelParameters } from '../stores/diary/scanning/labelStore';

export default function CustomFoodRoute(): ReactElement {
  const { t } = useTranslation('addFood');
  const parameters = useLocalSearchParams<LabelParameters>();
  const section = useSectionParameters();
  return (
    <QueryScreen
      title={t(parameters.id ? 'customFood.editTitle' : 'customFood.title')}
      query={useFirstResult(useLabelSource(parameters))}
    >
      {(source) => <CustomFoodEditor source={source} section={parameters.id ? null : section} />}
    </QueryScreen>
  );
}
