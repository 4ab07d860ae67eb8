import { randomUUID } from 'node:crypto';
import { loadBundledRecipes } from '@tarelka/catalog/loadBundledRecipes';
import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import {
  createInviteEndpoint,
  joinHouseholdEndpoint,
} from '@tarelka/core/cooking/household/endpoints';
import type { Appetite, Eater } from '@tarelka/core/cooking/household/eaters';
import {
  EATER_PREFERENCE_KINDS,
  PREFERENCE_KINDS,
  type FoodTerm,
} from '@tarelka/core/cooking/household/foodTerms';
import {
  DEFAULT_HOUSEHOLD_SETTINGS,
  type HouseholdSettings,
} from '@tarelka/core/cooking/household/settings';
import { generateWeek } from '@tarelka/core/cooking/planning/generateWeek';
import {
  createPlanContext,
  indexSharedRecipes,
  type PlanContext,
} from '@tarelka/core/cooking/planning/planContext';
import { createEmptySlot, type PlanSlot } from '@tarelka/core/cooking/planning/slots';
import { matchIngredientLines } from '@tarelka/core/cooking/recipes/ingredientLines';
import {
  createEmptyContent,
  type Recipe,
  type SavedRecipeValues,
} from '@tarelka/core/cooking/recipes/recipe';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { createUntranslatedText } from '@tarelka/core/platform/common/language';
import type { TestUser } from './testUser';

interface SampleHousehold
  extends
    Partial<HouseholdSettings>,
    Partial<Pick<PlanContext, 'eaters' | 'pantry' | 'adjacentSlots' | 'servedMeals' | 'today'>> {
  avoid?: FoodTerm[];
  like?: FoodTerm[];
  /** Defaults to the bundled recipes. */
  recipes?: readonly Recipe[];
  targets?: PlanContext['targets'];
}

export function createSampleContext(household: SampleHousehold = {}): PlanContext {
  const {
    avoid = [],
    like = [],
    eaters = [],
    pantry = [],
    adjacentSlots = [],
    servedMeals = [],
    today = '2000-01-01',
    recipes = loadBundledRecipes('en'),
    targets = { kcal: 1900, proteinG: 110 },
    ...settings
  } = household;
  return createPlanContext(
    {
      recipesById: indexSharedRecipes(recipes),
      settings: { ...DEFAULT_HOUSEHOLD_SETTINGS, ...settings },
      terms: { avoid, like },
      eaters,
      pantry,
      adjacentSlots,
      servedMeals,
      today,
      language: 'en',
      targets,
    },
    loadCatalog(),
  );
}

/** An eater without an account who has every meal at home. */
export function createSampleEater(
  name: string,
  appetite: Appetite,
  { avoid = [], dislike = [], ...overrides }: Partial<Eater & Eater['terms']> = {},
): Eater {
  return {
    id: randomUUID(),
    name,
    userId: null,
    isSelf: false,
    appetite,
    weekdayMeals: [...MEALS],
    weekendMeals: [...MEALS],
    createdAt: '2026-06-01T08:00:00.000Z',
    terms: { avoid, dislike },
    ...overrides,
  };
}

/** A family dinner for two whose ingredients are parsed from `lines`. */
export function createFamilyRecipe(
  title: string,
  lines: readonly string[],
  overrides: Partial<Recipe> = {},
): Recipe & SavedRecipeValues {
  const language = /[а-я]/i.test(lines.join()) ? 'ru' : 'en';
  return {
    ...createEmptyContent(language),
    id: randomUUID(),
    title,
    name: createUntranslatedText(title),
    minutes: 20,
    meals: ['dinner'],
    ingredients: matchIngredientLines(lines, { catalog: loadCatalog(), language }),
    collection: 'family',
    isOwn: true,
    visibility: 'private',
    createdAt: '2026-06-01T08:00:00.000Z',
    ...overrides,
  };
}

export function createDinnerSlot(date: LocalDate, recipeId: string, isManual = true): PlanSlot {
  return {
    ...createEmptySlot({ date, meal: 'dinner' }),
    dish: { kind: 'recipe', recipeId, isManual },
  };
}

/** Stores the settings, terms and eaters of `context` and an active week, generated unless `slots` is given. */
export async function saveSamplePlan(
  user: TestUser,
  weekStart: LocalDate,
  context: PlanContext,
  slots: PlanSlot[] = generateWeek({ weekStart, slots: [], seed: Date.parse(weekStart) }, context),
): Promise<PlanSlot[]> {
  const preferences = PREFERENCE_KINDS.flatMap((kind) =>
    context.terms[kind].map((term) => ({ kind, term })),
  );
  await user.saveRecords('householdSettings', [context.settings]);
  await user.saveRecords('foodPreferences', preferences);
  for (const { terms, isSelf, ...eater } of context.eaters) {
    await user.saveRecords('eaters', [eater]);
    await user.saveRecords(
      'foodPreferences',
      EATER_PREFERENCE_KINDS.flatMap((kind) =>
        terms[kind].map((term) => ({ kind, term, eaterId: eater.id })),
      ),
    );
  }
  await user.saveRecords('planWeeks', [{ weekStart, status: 'active' }]);
  await user.saveRecords('planSlots', slots);
  return slots;
}

/** Makes `guest` a member of the household of `host`. Returns the invite code. */
export async function addHouseholdMember(host: TestUser, guest: TestUser): Promise<string> {
  const { code } = await host.callEndpoint(createInviteEndpoint, {});
  await guest.callEndpoint(joinHouseholdEndpoint, { body: { code } });
  return code;
}
