import { getWeekStart, localDateSchema } from '@tarelka/core/common/dates';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekMenu } from '../../components/planning/WeekMenu';
import { WeekScreen } from '../../components/planning/WeekScreen';
import { RecipeLibrary } from '../../components/recipes/RecipeLibrary';
import { ShareListButton } from '../../components/shopping/ShareListButton';
import { ShoppingScreen } from '../../components/shopping/ShoppingScreen';
import { IconButton } from '../../components/ui/Button';
import { ScreenBody, ScreenFrame } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useToday } from '../../stores/clockStore';

const VIEWS = ['week', 'recipes', 'list'] as const;

export default function PlanRoute(): ReactElement {
  const { t } = useTranslation(['planning', 'common', 'household']);
  const parameters = useLocalSearchParams<{ view?: string; week?: string }>();
  const today = useToday();
  const view = VIEWS.find((name) => name === parameters.view) ?? 'week';
  const weekStart = getWeekStart(localDateSchema.safeParse(parameters.week).data ?? today);
  return (
    <ScreenFrame
      title={t('common:tabs.plan')}
      actions={
        <>
          {view === 'week' && <WeekMenu weekStart={weekStart} />}
          {view === 'list' && <ShareListButton />}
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
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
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
