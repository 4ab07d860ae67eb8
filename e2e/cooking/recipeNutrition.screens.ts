import { buildJsonLd } from '@tarelka/dev-fakes/recipeImport/samplePages';
import { getButton, getField, getVisibleTestId } from '../support/actions';
import { expect } from '../support/fixtures';
import { defineScreenTour } from '../support/screenAudit';
import { runWithSite } from './importActions';

const RECIPES = {
  en: {
    title: 'Fried drumsticks',
    ingredients: ['2 lb chicken drumsticks', '2 tsp paprika', '1 quart oil, for frying', 'Foil'],
    steps: ['Rub the drumsticks with 2 tsp paprika and leave for 20 minutes.', 'Fry in the oil.'],
  },
  ru: {
    title: 'Жареные голени',
    ingredients: [
      'Куриные голени — 1 кг',
      'Паприка — 2 ч. л.',
      'Растительное масло для фритюра — 1 л',
      'Фольга',
    ],
    steps: ['Натрите голени 2 ч. л. паприки и оставьте на 20 минут.', 'Обжарьте в масле.'],
  },
};
const MARKUP = {
  author: 'Example Kitchen',
  nutrition: { calories: '900 kcal' },
  recipeYield: '1 batch',
};

defineScreenTour('recipeNutrition', ({ server, openApp, language, t, auditScreen }) =>
  runWithSite(server, async (site) => {
    const page = await openApp({
      user: await server.createUser({ aiConsent: true }),
      path: '/recipes/import',
    });
    const url = site.addRoute('/recipe', buildJsonLd(RECIPES[language], MARKUP));
    await getField(page, t('recipeImport:link.label')).fill(url);
    await getButton(page, t('recipeImport:submit')).click();
    await expect(getField(page, t('recipes:servings'))).toHaveValue('', { timeout: 60_000 });
    await getField(page, t('recipes:servings')).fill('4');

    await getVisibleTestId(page, 'ingredient-row').nth(2).click();
    await getField(page, t('recipes:ingredient.share')).fill('10');
    await getButton(page, t('actions.done')).click({ trial: true });
    await auditScreen(page, 'share');
    await getButton(page, t('actions.done')).click();
    await getButton(page, t('recipes:editor.save')).click();

    const oilLine = getVisibleTestId(page, 'ingredient-line').nth(2);
    await expect(oilLine).toContainText(t('recipes:eaten.manual', { percent: 10 }));
    const publishedOption = page.getByRole('radio', {
      name: t('recipes:nutrition.publishedOption'),
    });
    await publishedOption.scrollIntoViewIfNeeded();
    await auditScreen(page, 'disputed');
    await publishedOption.click();
    await expect(getVisibleTestId(page, 'doubtful-line')).toHaveCount(0);
    await oilLine.scrollIntoViewIfNeeded();
    await auditScreen(page, 'lines');

    await page.goto(`${new URL(page.url()).pathname}/cook?servings=12`);
    await expect(getVisibleTestId(page, 'step-ingredient')).toHaveText([
      /[36]\s(lb|кг)/,
      /2\s(tbsp|ст)/,
    ]);
    await auditScreen(page, 'cook');

    await page.goto('/recipes/import');
    await getField(page, t('recipeImport:link.label')).fill(url);
    await getButton(page, t('recipeImport:submit')).click();
    await expect(page.getByRole('heading', { name: RECIPES[language].title })).toBeVisible();
    await auditScreen(page, 'duplicate');
  }),
);

const STEWS = {
  en: {
    title: 'Mince in red wine',
    ingredients: ['800 g ground beef', '1 cup red wine', '1 carrot'],
    steps: ['Brown the beef with the carrot.', 'Add the wine and simmer for 1 hour.'],
    editedLine: '1 carrot and 1 parsnip',
  },
  ru: {
    title: 'Фарш в красном вине',
    ingredients: ['Фарш говяжий — 800 г', 'Вино красное — 250 мл', 'Морковь — 1 шт.'],
    steps: ['Обжарьте фарш с морковью.', 'Влейте вино и тушите 1 час.'],
    editedLine: 'Морковь и лук — по 1 шт.',
  },
};

defineScreenTour('recipeEstimates', ({ server, openApp, language, t, auditScreen }) =>
  runWithSite(server, async (site) => {
    const { editedLine, ...recipe } = STEWS[language];
    const page = await openApp({
      user: await server.createUser({ aiConsent: true }),
      path: '/recipes/import',
    });
    const url = site.addRoute('/recipe', buildJsonLd(recipe, { recipeYield: '4-6' }));
    await getField(page, t('recipeImport:link.label')).fill(url);
    await getButton(page, t('recipeImport:submit')).click();
    await expect(getField(page, t('recipes:servings'))).toHaveValue('4', { timeout: 60_000 });
    await expect(page.getByText(t('recipeImport:draft.warnings.servingsRange'))).toBeVisible();
    await auditScreen(page, 'servingsRange');

    const rows = getVisibleTestId(page, 'ingredient-row');
    await rows.last().click();
    await getField(page, t('recipes:ingredient.line')).fill(editedLine);
    await expect(page.getByText(t('recipes:ingredient.splitHint'))).toBeVisible();
    await getButton(page, t('actions.done')).click({ trial: true });
    await auditScreen(page, 'editedLine');
    await getButton(page, t('actions.done')).click();
    await expect(rows).toHaveCount(4);
    await rows.last().scrollIntoViewIfNeeded();
    await auditScreen(page, 'splitLine');

    await getButton(page, t('recipes:editor.save')).click();
    const wineLine = getVisibleTestId(page, 'ingredient-line').nth(1);
    await expect(wineLine).toContainText(t('recipes:eaten.evaporated', { percent: 25 }));
    await getButton(page, t('recipes:nutrition.check')).scrollIntoViewIfNeeded();
    await expect(page.getByText(t('recipes:nutrition.doubts.fatContent'))).toBeVisible();
    await auditScreen(page, 'fatContent');
    await wineLine.scrollIntoViewIfNeeded();
    await auditScreen(page, 'lines');
  }),
);
