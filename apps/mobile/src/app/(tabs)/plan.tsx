import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekMenu } from '../../components/cooking/planning/WeekMenu';
import { WeekScreen } from '../../components/cooking/planning/WeekScreen';
import { RecipeLibrary } from '../../components/cooking/recipes/RecipeLibrary';
import { ShareListButton } from '../../components/cooking/shopping/ShareListButton';
import { ShoppingScreen } from '../../components/cooking/shopping/ShoppingScreen';
import { IconButton } from '../../components/ui/Button';
import { ScreenBody, ScreenFrame } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { PLAN_VIEWS, usePlanParams } from '../../hooks/cooking/planning/usePlanParams';

export default function PlanRoute(): ReactElement {
  const { t } = useTranslation(['planning', 'common', 'household', 'pantry']);
  const { view, weekStart } = usePlanParams();
  return (
    <ScreenFrame
      title={t('common:tabs.plan')}
      actions={
        <>
          {view === 'week' && <WeekMenu weekStart={weekStart} />}
          {view === 'list' && <ShareListButton />}
          {view !== 'week' && (
            <IconButton
              icon="file-tray-outline"
              label={t('pantry:title')}
              onPress={() => router.push('/pantry')}
            />
          )}
          <IconButton
            icon="people-outline"
            label={t('household:title')}
            onPress={() => router.push({ pathname: '/household', params: { week: weekStart } })}
          />
        </>
      }
      toolbar={
        <SegmentedControl
          label={t('views.label')}
          options={PLAN_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
      }
    >
      {view === 'week' && <WeekScreen weekStart={weekStart} />}
      {view === 'list' && <ShoppingScreen />}
      {view === 'recipes' && (
        <ScreenBody isScrollable={false}>
          <RecipeLibrary />
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}
