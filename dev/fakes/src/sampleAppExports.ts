import { gzipSync, strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** Invented rows under the headers of each app. */
export const SAMPLE_TABLES = {
  myFitnessPalMeals: `Date,Meal,Calories,Fat (g),Carbohydrates (g),Fiber,Sugar,Protein (g),Note
2025-05-06,Breakfast,385.5,11.0,52.0,6.0,9.0,19.0,
2025-05-06,Second lunch,240.0,7.0,30.0,3.0,4.0,14.0,"at work, cold"
2025-05-20,Dinner,1205.0,55.0,110.0,12.0,15.0,66.0,
`,
  myFitnessPalWeights: `Date,Weight
2025-05-06,165.2
2025-05-20,163.0
`,
  cronometerFoods: `Day,Time,Group,Food Name,Amount,Energy (kcal),Carbs (g),Fiber (g),Sugars (g),Net Carbs (g),Fat (g),Protein (g)
2025-05-06,8:20 AM,Breakfast,"Millet, Cooked",250.00 g,297.50,59.20,3.30,,55.90,2.50,8.80
2025-05-06,,Supplements,Magnesium,1.00 tablet,,,,,,,
2025-05-20,7:05 PM,Uncategorized,Щи,2.00 x 150.0 g,96.00,9.00,2.40,4.20,6.60,5.10,3.60
`,
  loseItFoods: `Date,Name,Meal,Quantity,Units,Calories,Deleted,Fat (g),Protein (g),Carbohydrates (g),Sugars (g)
05/06/2025,"Yogurt, Plain",Breakfast,150.0,Grams,92,0,4.90,5.20,7,7
05/06/2025,Kiwi,Afternoon Snacks,1.0,Each,42,0,0.40,0.80,10.10,n/a
05/06/2025,Kiwi,Afternoon Snacks,1.0,Each,42,0,0.40,0.80,10.10,n/a
05/06/2025,Eclair,Snacks,1.0,Each,262,1,16,6,24,7
05/20/2025,Paella,Dinner,2.5,Servings,"1,340",0,44,71,162,9
05/20/2025,Rowing,Exercise,20,minutes,-170,0,n/a,n/a,n/a,n/a
`,
  ownFoods: `Дата,Приём пищи,Продукт,Вес,Ккал,Б,Ж,У
20.05.2025,Завтрак,Овсянка,250,220.5,7.5,4.2,37.5
,,Банан,120,107,1.3,0.4,27.4
,Обед,Борщ,300,150,6,7.5,15
,,Итого,,477.5,14.8,12.1,79.9
`,
  withingsWeights: `Date,Weight (kg),Fat mass (kg),Bone mass (kg),Muscle mass (kg),Hydration (kg),Comments
2025-05-20 07:10:32,74.25,16.1,2.9,55.2,40.3,
2025-05-06 07:02:11,75.1,,,,,after a trip
`,
  macroFactorFoods: `Date,Time,Food Name,Serving Size,Serving Qty,Serving Weight (g),Calories (kcal),Fat (g),Carbs (g),Protein (g)
5/6/25,13:10,Falafel,patty,3.0,17.0,170,9,16,7
5/7/25,16:30,Pear,medium,1.0,,101,0,27,1
`,
};

export const SAMPLE_FATSECRET_REPORTS = {
  en: `# Food Diary Report
# Period Summary
Daily Average,Cals ( kcal),Fat( g)
Breakfast,255,3.5

# Report Details

Date,Cals ( kcal),Fat( g),Sat( g),Carbs( g),Fiber( g),Sugar( g),Prot( g),Sod( mg),Chol( mg),Potassium( mg)
"Tuesday, May 6, 2025",655,13.5,2.6,104,9,20,27.3,610,30,972
 Breakfast,255,3.5,0.6,54,7,15,7.3,10,0,572
"  Oats, cooked",150,3.1,0.5,27,4,1,6,9,0,150
"   1 cup, 234 g"
  Banana,105,0.4,0.1,27,3,14,1.3,1,0,422
   1 medium
 Lunch,,,,,,,,,,
 Dinner,400,10,2,50,2,5,20,600,30,400
"Wednesday, May 7, 2025",1800,60,,220,,,95,,,
Total,2455,73.5,2.6,324,9,20,122.3,610,30,972
`,
  ru: `# Подробности отчета

Дата,Кал ( ккал),Жир( г),Н/жир( г),Углев( г),Клетч( г),Сахар( г),Белк( г),Натри( мг),Холес( мг),Калий( мг)
"вторник, мая 6, 2025",655,"13,5","2,6",104,9,20,"27,3",610,30,972
 Завтрак,255,"3,5","0,6",54,7,15,"7,3",10,0,572
  Овсянка,150,"3,1","0,5",27,4,1,6,9,0,150
   234 г
  Банан,105,"0,4","0,1",27,3,14,"1,3",1,0,422
   1 средний
 Обед,,,,,,,,,,
 Ужин,400,10,2,50,2,5,20,600,30,400
"среда, 7 мая 2025 г.",1800,60,,220,,,95,,,
Всего,2455,"73,5","2,6",324,9,20,"122,3",610,30,972
`,
};

export function createZipArchive(members: Record<string, string | Uint8Array>): Uint8Array {
  const entries = Object.entries(members).map(
    ([name, content]) => [name, typeof content === 'string' ? strToU8(content) : content] as const,
  );
  return zipSync(Object.fromEntries(entries), { mtime: '2025-05-20' });
}

export function readZipText(archive: Uint8Array, name: string): string {
  return strFromU8(unzipSync(archive)[name] ?? new Uint8Array());
}

/** Each of `recipes` overrides fields of one sample recipe. */
export function createPaprikaArchive(recipes: readonly object[]): Uint8Array {
  const members = recipes.map((overrides, index) => {
    const recipe = {
      uid: `recipe-${index}`,
      name: `Potato pancakes ${index + 1}`,
      servings: 'Serves 3',
      prep_time: '15 min',
      cook_time: '20 min',
      categories: ['Dinner'],
      ingredients: '600 g potatoes\n1 egg\n\nTo serve:\n3 tbsp sour cream',
      directions: '1. Grate the potatoes and stir in the egg.\n\n2. Fry until golden.',
      ...overrides,
    };
    return [
      `${index}.paprikarecipe`,
      gzipSync(strToU8(JSON.stringify(recipe)), { mtime: 0 }),
    ] as const;
  });
  return createZipArchive(Object.fromEntries(members));
}
