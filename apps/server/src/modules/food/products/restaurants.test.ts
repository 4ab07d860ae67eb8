import {
  listMenuItemsEndpoint,
  listRestaurantsEndpoint,
  searchFoodsEndpoint,
} from '@tarelka/core/food/products/endpoints';
import { expect, test } from 'vitest';
import {
  countRejections,
  importFile,
  registerImportHooks,
  user,
} from './import/test/importFixtures';

const MENU_FILE = [
  'Restaurant,Item_Name,Food_Category,Serving_Size,Serving_Size_Unit,Calories,Total_Fat,Sodium,Customizable_Builds',
  "Otto's Grill,Tower Burger,Burgers,,,540,28,950,",
  'Otto\'s Grill,"Tower Burger, Double",Burgers,10,oz,720,<1,,',
  "Otto's Grill,Lemonade,Beverages,16,fl oz,150,0,10,",
  "Otto's Grill,Pie,Desserts,1,g,240,11,,",
  "Otto's Grill,Pickles,Toppings,,,5,0,100,Accompanying Item",
  "Otto's Grill,Salad,Salads,,,,,,",
  ...Array.from({ length: 60 }, (_, index) => `Bowl Bar,Bowl ${100 + index},,,,400,,,`),
].join('\r\n');

registerImportHooks();

const listItems = (query: object) => user.callEndpoint(listMenuItemsEndpoint, { query });

test('imports figures per serving, with a size only where it is plausible', async () => {
  const report = await importFile(MENU_FILE);
  expect(countRejections(report)).toEqual({
    'part of a customizable item': 1,
    'missing energy': 1,
  });
  expect((await listItems({ restaurantId: 'ottos-grill' })).items).toMatchObject([
    { name: 'Lemonade', servingSize: 473.18, isLiquid: true },
    { name: 'Pie', servingSize: null },
    {
      name: 'Tower Burger',
      servingSize: null,
      perServing: { kcal: 540, protein: null, sodium: 950 },
    },
    { name: 'Tower Burger, Double', servingSize: 283.5, perServing: { fat: 0 } },
  ]);
  expect((await user.callEndpoint(listRestaurantsEndpoint, {})).items).toEqual([
    { id: 'bowl-bar', name: 'Bowl Bar', itemCount: 60, year: 2018, categories: [] },
    {
      id: 'ottos-grill',
      name: "Otto's Grill",
      itemCount: 4,
      year: 2018,
      categories: ['Beverages', 'Burgers', 'Desserts'],
    },
  ]);
});

test('pages, filters and searches a menu', async () => {
  await importFile(MENU_FILE);
  const { nextCursor } = await listItems({ restaurantId: 'bowl-bar' });
  const lastPage = await listItems({ restaurantId: 'bowl-bar', cursor: nextCursor });
  expect([lastPage.items[0]?.name, lastPage.items.length, lastPage.nextCursor]).toEqual([
    'Bowl 150',
    10,
    null,
  ]);
  expect((await listItems({ category: 'Desserts' })).items).toMatchObject([{ name: 'Pie' }]);
  expect((await listItems({ restaurantId: 'bowl-bar', q: 'burger' })).items).toEqual([]);
  const { menuItems } = await user.callEndpoint(searchFoodsEndpoint, {
    query: { q: 'ottos tower burg' },
  });
  expect(menuItems.map(({ name }) => name)).toEqual(['Tower Burger', 'Tower Burger, Double']);
});
