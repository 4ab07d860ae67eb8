chopped-chicken-patties:
  servings: 4
  minutes: 25
  meals: [lunch, dinner]
  tags: [russian, needsSide, budget, childFriendly, batch]
  cover: [plate, all chicken-cutlet*5]
  ingredients: [550 g chicken-breast, 2 egg, 3 tbsp starch, 60 g sour-cream, 10 g dill, 2 tbsp oil, salt]
  en: |
    Chopped chicken patties
    Cut the chicken into very small dice and mix with the eggs, starch, sour cream, chopped dill and salt.
    Drop spoonfuls into the hot oil and fry over medium heat for 4 minutes on each side, until cooked through.
  ru: |
    Рубленые куриные котлеты
    Нарежьте курицу очень мелкими кубиками и смешайте с яйцами, крахмалом, сметаной, рубленым укропом и солью.
    Выкладывайте ложкой в горячее масло и жарьте на среднем огне по 4 минуты с каждой стороны до готовности.

baked-chicken-nuggets:
  servings: 4
  minutes: 30
  meals: [lunch, dinner]
  tags: [oven, needsSide, budget, childFriendly]
  cover: [board, all nugget*6, middle ketchup*1]
  ingredients: [550 g chicken-breast, 90 g breadcrumbs, 1 egg, 2 tbsp oil, 1 tsp paprika, salt]
  en: |
    Baked chicken nuggets
    Heat the oven to 220 °C. Rub the breadcrumbs with the oil and paprika.
    Cut the chicken into bite-size pieces, salt them, dip in the beaten egg and coat in the crumbs.
    Bake on a lined tray for 15 minutes, turning once, until golden and cooked through.
  ru: |
    Куриные наггетсы в духовке
    Разогрейте духовку до 220 °C. Разотрите сухари с маслом и паприкой.
    Нарежьте курицу небольшими кусочками, посолите, обмакните во взбитое яйцо и обваляйте в сухарях.
    Запекайте на пергаменте 15 минут до готовности и румяной корочки, один раз перевернув.

chicken-in-sour-cream:
  servings: 4
  minutes: 25
  meals: [lunch, dinner]
  tags: [russian, onePan, needsSide, budget, childFriendly, batch]
  cover: [pan, all cream-sauce chicken onion dill]
  ingredients: [600 g chicken-breast, 1 onion, 160 g sour-cream, 15 g flour, 200 ml water, 1.5 tbsp oil, 10 g dill, salt]
  en: |
    Chicken in sour cream sauce
    Cut the chicken into strips and fry with the chopped onion in the oil for 6 minutes.
    Stir in the flour, then the water, sour cream and salt. Cover and simmer gently for 10 minutes. Sprinkle with the dill.
  ru: |
    Курица в сметанном соусе
    Нарежьте курицу полосками и жарьте с нарезанным луком в масле 6 минут.
    Вмешайте муку, затем воду, сметану и соль. Тушите под крышкой на слабом огне 10 минут. Посыпьте укропом.

honey-mustard-chicken:
  servings: 4
  minutes: 35
  meals: [dinner]
  tags: [oven, needsSide, childFriendly, batch]
  cover: [dish, all curry chicken-fillet*2]
  ingredients: [750 g chicken-thighs, 2 tbsp honey, 1 tbsp mustard, 2 clove garlic, 1.5 tbsp oil, salt]
  en: |
    Honey mustard chicken thighs
    Heat the oven to 200 °C. Mix the honey, mustard, crushed garlic, oil and salt and coat the chicken.
    Bake in one layer for 25–30 minutes, basting once, until browned and cooked through.
  ru: |
    Куриные бёдра в медово-горчичном соусе
    Разогрейте духовку до 200 °C. Смешайте мёд, горчицу, давленый чеснок, масло и соль и обмажьте курицу.
    Запекайте в один слой 25–30 минут до готовности, один раз полив выделившимся соком.

pork-goulash:
  servings: 4
  minutes: 60
  meals: [lunch, dinner]
  tags: [russian, onePan, needsSide, budget, batch]
  cover: [plate, all gravy pork diced-carrot parsley]
  ingredients: [600 g pork-shoulder, 2 onion, 1 carrot, 2 tbsp tomato-paste, 20 g flour, 2 tsp paprika, 1 tbsp oil, 400 ml water, salt, pepper]
  en: |
    Pork goulash with gravy
    Cut the pork into small cubes and brown in the oil for 6 minutes. Add the chopped onions and carrot and fry for 4 minutes.
    Stir in the flour, paprika and tomato paste, then gradually the water.
    Season, cover and simmer for 45 minutes, until tender.
  ru: |
    Гуляш из свинины с подливой
    Нарежьте свинину небольшими кубиками и обжаривайте в масле 6 минут. Добавьте нарезанные лук и морковь и жарьте 4 минуты.
    Вмешайте муку, паприку и томатную пасту, затем постепенно влейте воду.
    Посолите, поперчите и тушите под крышкой 45 минут до мягкости.

pork-schnitzel:
  servings: 4
  minutes: 25
  meals: [dinner]
  tags: [needsSide, childFriendly]
  cover: [plate, all schnitzel*1, bottom lemon*1]
  ingredients: [550 g pork-tenderloin, 90 g breadcrumbs, 2 egg, 30 g flour, 4 tbsp oil, 1 tbsp lemon-juice, salt, pepper]
  en: |
    Pork schnitzel
    Cut the pork into thick slices, pound them thin and season.
    Coat in the flour, then the beaten eggs, then the breadcrumbs.
    Fry in batches in the oil for 3 minutes on each side, until golden. Sprinkle with the lemon juice.
  ru: |
    Шницель из свинины
    Нарежьте свинину толстыми ломтями, тонко отбейте, посолите и поперчите.
    Обваляйте в муке, обмакните во взбитые яйца и запанируйте в сухарях.
    Жарьте частями в масле по 3 минуты с каждой стороны до золотистой корочки. Сбрызните лимонным соком.

turkey-meatballs-in-cream:
  servings: 4
  minutes: 30
  meals: [lunch, dinner]
  tags: [onePan, needsSide, childFriendly, batch]
  cover: [pan, all cream-sauce pale-meatball*7 parsley]
  ingredients: [500 g ground-turkey, 40 g breadcrumbs, 1 onion, 150 ml cream, 200 ml water, 10 g flour, 1 tbsp oil, 10 g parsley, salt]
  en: |
    Turkey meatballs in cream sauce
    Knead the turkey with the breadcrumbs, grated onion and salt. Roll small balls and brown them in the oil for 5 minutes.
    Whisk the flour into the cold water, add the cream and pour into the pan.
    Cover and simmer for 12 minutes, until cooked through. Sprinkle with the parsley.
  ru: |
    Фрикадельки из индейки в сливочном соусе
    Вымесите фарш с сухарями, тёртым луком и солью. Скатайте небольшие шарики и обжаривайте в масле 5 минут.
    Разведите муку холодной водой, добавьте сливки и влейте в сковороду.
    Тушите под крышкой 12 минут до готовности. Посыпьте петрушкой.

meatloaf:
  servings: 5
  minutes: 60
  meals: [dinner]
  tags: [oven, needsSide, childFriendly, batch]
  cover: [plate, all meatloaf*3 parsley]
  ingredients: [600 g ground-beef, 1 onion, 1 carrot, 1 egg, 50 g oats, 2 tbsp tomato-paste, 2 tsp honey, salt, pepper]
  en: |
    Glazed meatloaf
    Heat the oven to 190 °C. Knead the beef with the grated onion and carrot, egg, oats, salt and pepper.
    Shape a long, low loaf on a lined tray and brush with the tomato paste mixed with the honey.
    Bake for 45 minutes, to 71 °C inside. Rest for 5 minutes before slicing.
  ru: |
    Мясной хлеб в томатной глазури
    Разогрейте духовку до 190 °C. Вымесите фарш с тёртыми луком и морковью, яйцом, хлопьями, солью и перцем.
    Сформуйте на пергаменте длинный невысокий батон и смажьте томатной пастой, смешанной с мёдом.
    Запекайте 45 минут, до 71 °C внутри. Перед нарезкой дайте постоять 5 минут.

fish-fingers:
  servings: 4
  minutes: 25
  meals: [lunch, dinner]
  tags: [oven, needsSide, budget, childFriendly]
  cover: [plate, all fish-finger*4, top lemon*1]
  ingredients: [600 g pollock, 100 g breadcrumbs, 2 egg, 30 g flour, 2 tbsp oil, 1 tbsp lemon-juice, salt]
  en: |
    Homemade fish fingers
    Heat the oven to 220 °C. Rub the breadcrumbs with the oil. Dry the fish, cut into strips and season with the salt and lemon juice.
    Coat in the flour, beaten eggs and crumbs. Bake on a lined tray for 12–15 minutes, turning once.
  ru: |
    Домашние рыбные палочки
    Разогрейте духовку до 220 °C. Разотрите сухари с маслом. Обсушите рыбу, нарежьте брусочками, посолите и сбрызните лимонным соком.
    Обваляйте в муке, взбитых яйцах и сухарях. Запекайте на пергаменте 12–15 минут, один раз перевернув.

pollock-patties:
  servings: 4
  minutes: 35
  meals: [lunch, dinner]
  tags: [russian, needsSide, budget, childFriendly]
  cover: [plate, all fish-cake*4 dill]
  ingredients: [600 g pollock, 2 slice bread, 80 ml milk, 1 onion, 1 egg, 50 g breadcrumbs, 3 tbsp oil, 10 g dill, salt]
  en: |
    Pollock patties
    Soak the bread in the milk. Soften the chopped onion in a third of the oil for 5 minutes.
    Squeeze the fish dry and mince it with the bread and onion. Mix in the egg, dill and salt, shape patties and coat in the breadcrumbs.
    Fry in the remaining oil over medium heat for 5 minutes on each side.
  ru: |
    Рыбные котлеты из минтая
    Замочите хлеб в молоке. Обжаривайте нарезанный лук в трети масла 5 минут.
    Отожмите рыбу и измельчите с хлебом и луком. Вмешайте яйцо, укроп и соль, сформуйте котлеты и обваляйте в сухарях.
    Жарьте в оставшемся масле на среднем огне по 5 минут с каждой стороны.

pollock-in-sour-cream:
  servings: 4
  minutes: 30
  meals: [dinner]
  tags: [russian, onePan, needsSide, budget]
  cover: [dish, all cream-sauce white-fillet*2 carrot-strip]
  ingredients: [750 g pollock, 2 carrot, 2 onion, 180 g sour-cream, 2 tbsp oil, 100 ml water, salt, pepper]
  en: |
    Pollock braised with carrots and sour cream
    Fry the sliced onions and grated carrots in the oil for 8 minutes.
    Cut the fish into large pieces, season and lay on the vegetables.
    Add the sour cream mixed with the water, cover and simmer gently for 12 minutes.
  ru: |
    Минтай, тушённый с морковью в сметане
    Жарьте лук полукольцами и тёртую морковь в масле 8 минут.
    Нарежьте рыбу крупными кусками, посолите, поперчите и выложите на овощи.
    Залейте сметаной, разведённой водой, и тушите под крышкой на слабом огне 12 минут.

lemon-butter-salmon:
  servings: 4
  minutes: 15
  meals: [dinner]
  tags: [onePan, needsSide]
  cover: [pan, all salmon-fillet*2 parsley, middle lemon-slice*1]
  ingredients: [560 g salmon, 20 g butter, 2 tbsp lemon-juice, 2 clove garlic, 1 tsp oil, 10 g parsley, salt]
  en: |
    Pan-fried salmon with lemon butter
    Dry and salt the salmon portions. Fry in the oil for 4 minutes, turn and cook for 3 minutes, until the fish flakes.
    Lower the heat, add the butter, chopped garlic and lemon juice, and spoon the sauce over the fish. Sprinkle with the parsley.
  ru: |
    Жареный лосось с лимонным маслом
    Обсушите и посолите куски лосося. Жарьте в растительном масле 4 минуты, переверните и готовьте 3 минуты, пока рыба не начнёт расслаиваться.
    Убавьте огонь, добавьте сливочное масло, рубленый чеснок и лимонный сок и полейте рыбу соусом. Посыпьте петрушкой.

chicken-paprikash:
  servings: 4
  minutes: 40
  meals: [dinner]
  tags: [onePan, needsSide, batch]
  cover: [pot, all red-curry chicken pepper, middle sour-cream*1]
  ingredients: [650 g chicken-thighs, 2 bell-pepper, 2 onion, 200 g canned-tomatoes, 120 g sour-cream, 1.5 tbsp paprika, 1 tbsp oil, 150 ml water, salt]
  en: |
    Chicken paprikash
    Brown large pieces of the chicken in the oil for 5 minutes. Add the sliced onions and peppers and fry until they soften.
    Stir in the paprika, tomatoes, water and salt. Cover and simmer for 20 minutes.
    Loosen the sour cream with a ladle of the sauce and stir it in off the heat.
  ru: |
    Паприкаш из курицы
    Обжаривайте крупные куски курицы в масле 5 минут. Добавьте нарезанные лук и перец и жарьте до их мягкости.
    Вмешайте паприку, томаты, воду и соль. Тушите под крышкой 20 минут.
    Разведите сметану половником соуса и вмешайте, сняв сковороду с огня.

sweet-and-sour-chicken:
  servings: 4
  minutes: 20
  meals: [dinner]
  tags: [asian, onePan, needsSide, childFriendly]
  cover: [plate, all glazed-chicken yellow-pepper glazed-chicken sesame]
  ingredients: [600 g chicken-breast, 2 bell-pepper, 3 tbsp starch, 2 tbsp tomato-paste, 2 tbsp sugar, 2 tbsp vinegar, 2 tbsp oil, 150 ml water, salt]
  en: |
    Sweet and sour chicken
    Cube the chicken, salt it and toss in the starch. Fry in the oil for 6 minutes, until golden.
    Add the diced peppers and fry for 3 minutes.
    Mix the tomato paste, sugar, vinegar and water, pour in and simmer for 3 minutes, until glossy.
  ru: |
    Курица в кисло-сладком соусе
    Нарежьте курицу кубиками, посолите и обваляйте в крахмале. Жарьте в масле 6 минут до золотистого цвета.
    Добавьте нарезанный перец и жарьте 3 минуты.
    Смешайте томатную пасту, сахар, уксус и воду, влейте и тушите 3 минуты до загустения.

chicken-with-tomato-and-cheese:
  servings: 4
  minutes: 35
  meals: [dinner]
  tags: [oven, needsSide, childFriendly]
  cover: [tray, all gratin-fillet*2, middle tomato*1]
  ingredients: [600 g chicken-breast, 2 tomato, 120 g cheese, 40 g sour-cream, 1 clove garlic, 1 tsp oil, salt]
  en: |
    Chicken baked with tomato and cheese
    Heat the oven to 200 °C. Slice the chicken into flat cutlets, salt them and lay in an oiled dish.
    Spread with the sour cream and crushed garlic, then top with tomato slices and the grated cheese.
    Bake for 22–25 minutes, until cooked through.
  ru: |
    Куриное филе с помидорами и сыром
    Разогрейте духовку до 200 °C. Разрежьте филе на пласты, посолите и выложите в смазанную маслом форму.
    Смажьте сметаной с давленым чесноком, накройте кружками помидоров и посыпьте тёртым сыром.
    Запекайте 22–25 минут до готовности.

chicken-skewers:
  servings: 4
  minutes: 45
  meals: [dinner]
  tags: [oven, needsSide, childFriendly]
  cover: [plate, all chicken-skewer*3]
  ingredients: [700 g chicken-thighs, 2 bell-pepper, 1 red-onion, 2 tbsp oil, 2 tbsp lemon-juice, 2 tsp paprika, salt]
  en: |
    Oven chicken skewers
    Cube the chicken, mix with the oil, lemon juice, paprika and salt and leave for 15 minutes. Soak wooden skewers and heat the oven to 230 °C.
    Thread the chicken with pieces of pepper and onion. Rest the skewers across a baking dish.
    Roast for 20 minutes, turning once, until cooked through.
  ru: |
    Куриные шашлычки в духовке
    Нарежьте курицу кубиками, смешайте с маслом, лимонным соком, паприкой и солью и оставьте на 15 минут. Замочите шпажки и разогрейте духовку до 230 °C.
    Нанижите курицу вперемежку с перцем и луком. Уложите шпажки на бортики формы.
    Запекайте 20 минут до готовности, один раз перевернув.

turkey-zucchini-patties:
  servings: 4
  minutes: 35
  meals: [lunch, dinner]
  tags: [oven, needsSide, childFriendly, batch]
  cover: [pan, all chicken-cutlet*4, middle zucchini*1]
  ingredients: [600 g ground-turkey, 1 zucchini, 1 onion, 2 tbsp starch, 1.5 tbsp oil, 10 g dill, salt]
  en: |
    Baked turkey and zucchini patties
    Heat the oven to 200 °C. Grate the zucchini and onion and squeeze out the juice.
    Knead with the turkey, starch, chopped dill and salt. Shape patties, set on a lined tray and brush with the oil.
    Bake for 22–25 minutes, until cooked through.
  ru: |
    Котлеты из индейки с кабачком
    Разогрейте духовку до 200 °C. Натрите кабачок и лук и отожмите сок.
    Вымесите с фаршем, крахмалом, рубленым укропом и солью. Сформуйте котлеты, выложите на пергамент и смажьте маслом.
    Запекайте 22–25 минут до готовности.

liver-pancakes:
  servings: 4
  minutes: 25
  meals: [lunch, dinner]
  tags: [russian, needsSide, budget, batch]
  cover: [plate, all liver-cake*5]
  ingredients: [500 g chicken-liver, 1 onion, 1 carrot, 1 egg, 70 g flour, 2.5 tbsp oil, salt, pepper]
  en: |
    Chicken liver pancakes
    Trim the livers and blend with the onion and egg. Stir in the finely grated carrot, flour, salt and pepper.
    Fry spoonfuls in the oil over medium heat for 3 minutes on each side, until no longer pink inside.
  ru: |
    Печёночные оладьи
    Очистите печень от плёнок и измельчите блендером с луком и яйцом. Вмешайте мелко натёртую морковь, муку, соль и перец.
    Выкладывайте ложкой в масло и жарьте на среднем огне по 3 минуты с каждой стороны, чтобы середина не осталась розовой.

lentil-patties:
  servings: 4
  minutes: 45
  meals: [lunch, dinner]
  tags: [needsSide, budget, batch]
  cover: [plate, all lentil-cutlet*4 parsley]
  ingredients: [220 g red-lentils, 450 ml water, 1 carrot, 1 onion, 3 tbsp starch, 3 tbsp oil, 1 tsp cumin, salt]
  en: |
    Red lentil patties
    Simmer the rinsed lentils in the water for 15 minutes, until soft and dry. Fry the chopped onion and grated carrot in a third of the oil.
    Mash together with the starch, cumin and salt and cool for 10 minutes.
    Shape patties with wet hands and fry in the remaining oil for 4 minutes on each side.
  ru: |
    Чечевичные котлеты
    Варите промытую чечевицу в воде 15 минут, пока жидкость не впитается. Обжарьте нарезанный лук и тёртую морковь в трети масла.
    Разомните всё с крахмалом, зирой и солью и остужайте 10 минут.
    Мокрыми руками сформуйте котлеты и жарьте в оставшемся масле по 4 минуты с каждой стороны.

mushroom-stroganoff:
  servings: 4
  minutes: 25
  meals: [lunch, dinner]
  tags: [russian, onePan, needsSide, budget, batch]
  cover: [pan, all mushroom-sauce mushroom white-bean paprika]
  ingredients: [700 g mushrooms, 240 g white-beans, 2 onion, 180 g sour-cream, 2 tbsp oil, 2 tsp mustard, 1 tsp paprika, 100 ml water, salt]
  en: |
    Mushroom and bean Stroganoff
    Fry the sliced mushrooms and onions in the oil over high heat for 12 minutes, until browned.
    Add the beans, paprika, mustard, sour cream, water and salt. Simmer gently for 5 minutes.
  ru: |
    Грибы с фасолью по-строгановски
    Жарьте нарезанные грибы и лук в масле на сильном огне 12 минут до румяности.
    Добавьте фасоль, паприку, горчицу, сметану, воду и соль. Томите на слабом огне 5 минут.

beans-in-tomato-sauce:
  servings: 4
  minutes: 20
  meals: [lunch, dinner]
  tags: [onePan, needsSide, budget, childFriendly, batch]
  cover: [bowl, all tomato-sauce white-bean baked-bean diced-carrot]
  ingredients: [720 g white-beans, 400 g canned-tomatoes, 1 onion, 1 carrot, 2 tbsp oil, 2 tsp sugar, 1 tsp paprika, salt]
  en: |
    Beans in tomato sauce
    Soften the chopped onion and grated carrot in the oil for 5 minutes.
    Add the tomatoes, beans, sugar, paprika and salt. Simmer for 12 minutes, until thick.
  ru: |
    Фасоль в томатном соусе
    Обжаривайте нарезанный лук и тёртую морковь в масле 5 минут.
    Добавьте томаты, фасоль, сахар, паприку и соль. Тушите 12 минут до загустения.

cabbage-patties:
  servings: 4
  minutes: 45
  meals: [lunch, dinner]
  tags: [russian, needsSide, budget, batch]
  cover: [pan, all fish-cake*5 dill]
  ingredients: [800 g cabbage, 1 onion, 80 g semolina, 40 g flour, 50 g breadcrumbs, 4 tbsp oil, 10 g dill, salt]
  en: |
    Cabbage patties
    Boil large pieces of the cabbage for 8 minutes. Drain, chop very finely and squeeze lightly.
    Mix with the grated onion, semolina, flour, dill and salt and leave for 15 minutes.
    Shape patties, coat in the breadcrumbs and fry in the oil for 5 minutes on each side.
  ru: |
    Капустные котлеты
    Варите крупные куски капусты 8 минут. Слейте воду, очень мелко порубите и слегка отожмите.
    Смешайте с тёртым луком, манкой, мукой, укропом и солью и оставьте на 15 минут.
    Сформуйте котлеты, обваляйте в сухарях и жарьте в масле по 5 минут с каждой стороны.
