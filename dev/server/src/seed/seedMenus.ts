import type { MenuItem } from '@tarelka/core/food/products/menuItem';
import { splitProductWords } from '@tarelka/core/food/products/productName';
import type { Database } from '@tarelka/server/database/connection';
import { saveMenuItems } from '@tarelka/server/modules/food/products/menuRepository';

type SampleItem = [
  name: string,
  category: string,
  servingSize: number | null,
  kcal: number,
  protein: number,
  carbs: number,
  fat: number,
];

/** Invented chains. */
const SAMPLE_MENUS: Record<string, SampleItem[]> = {
  'Otto’s Grill': [
    ['Tower Burger', 'Burgers', null, 540, 25, 46, 28],
    ['Tower Burger, Double with Smoked Cheddar and Jalapeños', 'Burgers', 310, 820, 47, 48, 49],
    ['Crinkle Fries, Medium', 'Fried Potatoes', 115, 340, 4, 44, 16],
    ['House Slaw', 'Appetizers & Sides', null, 170, 1, 14, 12],
    ['Malted Shake, Small', 'Beverages', 355, 490, 11, 79, 14],
  ],
  'Noodle Yard': [
    ['Shoyu Ramen', 'Soup', null, 610, 31, 72, 21],
    ['Gyoza, 5 Pieces', 'Appetizers & Sides', 125, 260, 11, 29, 11],
  ],
};

export async function seedMenus(database: Database): Promise<void> {
  const items = Object.entries(SAMPLE_MENUS).flatMap(([restaurantName, sampleItems]) => {
    const restaurantId = splitProductWords(restaurantName).join('-');
    return sampleItems.map(
      ([name, category, servingSize, kcal, protein, carbs, fat], index): MenuItem => ({
        id: `menu:${restaurantId}-${index}`,
        restaurantId,
        restaurantName,
        name,
        category,
        year: 2018,
        servingSize,
        isLiquid: category === 'Beverages',
        perServing: { kcal, protein, carbs, fat, sugar: null, fiber: null },
      }),
    );
  });
  await saveMenuItems(database, items);
}
