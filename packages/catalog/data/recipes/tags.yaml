russian: { en: Russian, ru: Русская кухня }
georgian: { en: Georgian, ru: Грузинская кухня }
italian: { en: Italian, ru: Итальянская кухня }
mediterranean: { en: Mediterranean, ru: Средиземноморская кухня }
middleEastern: { en: Middle Eastern, ru: Восточная кухня }
indian: { en: Indian, ru: Индийская кухня }
asian: { en: Asian, ru: Азиатская кухня }
mexican: { en: Mexican, ru: Мексиканская кухня }
soup: { en: Soup, ru: Суп }
salad: { en: Salad, ru: Салат }
pasta: { en: Pasta, ru: Паста }
porridge: { en: Porridge, ru: Каша }
sandwich: { en: Sandwich, ru: Сэндвич }
oven: { en: Oven, ru: В духовке }
onePan: { en: One pan, ru: В одной посуде }
noCook: { en: No cooking, ru: Без плиты }
makeAhead: { en: Make ahead, ru: Можно заранее }
budget: { en: Budget, ru: Недорого }
childFriendly: { en: Kid-friendly, ru: Нравится детям }
# Keeps for 3 days in the refrigerator and reheats well.
batch: { en: Batch cooking, ru: На несколько дней }
# Has no meals, so it is never planned alone.
side: { en: Side dish, ru: Гарнир }
# A main whose serving excludes the side dish.
needsSide: { en: Serve with a side, ru: Нужен гарнир }
# Derived from the time, the ingredients and the nutrition.
quick: { en: Quick, ru: Быстро }
vegetarian: { en: Vegetarian, ru: Вегетарианское }
vegan: { en: Vegan, ru: Веганское }
poultry: { en: Poultry, ru: Птица }
meat: { en: Meat, ru: Мясо }
seafood: { en: Fish and seafood, ru: Рыба и морепродукты }
glutenFree: { en: Gluten-free, ru: Без глютена }
dairyFree: { en: Dairy-free, ru: Безмолочное }
highProtein: { en: High protein, ru: Много белка }
