chicken-potato-stew:
  servings: 4
  minutes: 45
  meals: [lunch, dinner]
  tags: [russian, onePan, childFriendly, batch]
  cover: [pot, all amber-broth chicken potato carrot dill]
  ingredients: [650 g chicken-thighs, 1000 g potatoes, 2 carrot, 1 onion, 3 tbsp oil, 450 ml water, 1 bay-leaf, 10 g dill, salt]
  en: |
    Chicken and potato stew
    Brown pieces of the chicken in the oil in a heavy pot for 6 minutes. Add the chopped onion and carrots and fry for 4 minutes.
    Add chunks of potato, the water, bay leaf and salt. Cover and simmer for 25 minutes. Sprinkle with the dill.
  ru: |
    Тушёная картошка с курицей
    Обжаривайте кусочки курицы в масле в толстостенной кастрюле 6 минут. Добавьте нарезанные лук и морковь и жарьте 4 минуты.
    Положите крупно нарезанный картофель, влейте воду, добавьте лавровый лист и соль. Тушите под крышкой 25 минут. Посыпьте укропом.

vegetable-ragout:
  servings: 4
  minutes: 45
  meals: [lunch, dinner]
  tags: [russian, onePan, budget, batch]
  cover: [plate, all red-curry potato zucchini cabbage carrot]
  ingredients: [800 g potatoes, 2 zucchini, 300 g cabbage, 480 g white-beans, 2 carrot, 1 onion, 2 tbsp tomato-paste, 4 tbsp oil, 350 ml water, salt]
  en: |
    Vegetable ragout with beans
    Fry the chopped onion and carrots in the oil for 5 minutes.
    Add the cubed potatoes, chopped cabbage, tomato paste, water and salt. Cover and simmer for 15 minutes.
    Add the cubed zucchini and the beans and cook for 12 minutes, until everything is tender.
  ru: |
    Овощное рагу с фасолью
    Обжаривайте нарезанные лук и морковь в масле 5 минут.
    Добавьте кубики картофеля, нарезанную капусту, томатную пасту, воду и соль. Тушите под крышкой 15 минут.
    Положите кубики кабачка и фасоль и готовьте 12 минут до мягкости овощей.

lentil-sausage-stew:
  servings: 4
  minutes: 45
  meals: [lunch, dinner]
  tags: [onePan, budget, batch]
  cover: [pot, all lentil-stew sausage diced-carrot]
  ingredients: [300 g lentils, 220 g sausage, 2 carrot, 1 onion, 400 g canned-tomatoes, 1 tbsp oil, 900 ml water, 1 tsp thyme, salt]
  en: |
    Lentil and sausage stew
    Fry the sliced sausage with the diced onion and carrots in the oil for 6 minutes.
    Add the rinsed lentils, thyme and water. Cover and simmer for 25 minutes.
    Add the tomatoes and salt and cook for 10 minutes, until thick.
  ru: |
    Чечевица, тушённая с колбасками
    Обжаривайте кружки колбасок с кубиками лука и моркови в масле 6 минут.
    Добавьте промытую чечевицу, тимьян и воду. Тушите под крышкой 25 минут.
    Добавьте томаты и соль и готовьте 10 минут до загустения.

bigos:
  servings: 4
  minutes: 60
  meals: [lunch, dinner]
  tags: [onePan, batch]
  cover: [pot, all braised-cabbage pork sausage]
  ingredients: [400 g pork-shoulder, 150 g sausage, 400 g sauerkraut, 400 g cabbage, 1 onion, 1 apple, 2 tbsp tomato-paste, 1 tbsp oil, 300 ml water, 6 slice rye-bread, pepper]
  en: |
    Bigos
    Brown small cubes of the pork with the sliced sausage and onion in the oil for 8 minutes.
    Add the sauerkraut, shredded cabbage, grated apple, tomato paste, water and pepper.
    Cover and simmer for 45 minutes, stirring now and then. Serve with the bread.
  ru: |
    Бигос
    Обжаривайте небольшие кубики свинины с нарезанными колбасками и луком в масле 8 минут.
    Добавьте квашеную и нашинкованную свежую капусту, тёртое яблоко, томатную пасту, воду и перец.
    Тушите под крышкой 45 минут, иногда помешивая. Подавайте с хлебом.

butter-chicken:
  servings: 4
  minutes: 35
  meals: [dinner]
  tags: [indian, childFriendly, batch]
  cover: [bowl, all red-curry chicken, center cream-swirl*1, top rice]
  ingredients: [600 g chicken-thighs, 400 g canned-tomatoes, 150 ml cream, 30 g butter, 1 onion, 15 g ginger, 2 clove garlic, 3 tsp curry, 240 g rice, salt]
  en: |
    Mild butter chicken
    Soften the chopped onion, ginger and garlic in the butter for 5 minutes. Add the curry powder and tomatoes, simmer for 8 minutes and blend.
    Add the cubed chicken, cream and salt. Cover and simmer for 15 minutes, until cooked through.
    Meanwhile boil the rice for 12 minutes, drain and serve with the chicken.
  ru: |
    Курица в сливочно-томатном соусе карри
    Обжаривайте рубленые лук, имбирь и чеснок в масле 5 минут. Добавьте карри и томаты, тушите 8 минут и измельчите блендером.
    Положите кубики курицы, влейте сливки и посолите. Тушите под крышкой 15 минут до готовности.
    Тем временем варите рис 12 минут, слейте воду и подайте с курицей.

chickpea-potato-curry:
  servings: 4
  minutes: 35
  meals: [lunch, dinner]
  tags: [indian, onePan, batch]
  cover: [pan, all curry potato chickpea pea]
  ingredients: [480 g chickpeas, 600 g potatoes, 300 ml coconut-milk, 150 g peas, 1 onion, 2 tbsp tomato-paste, 3 tsp curry, 1 tbsp oil, 300 ml water, salt]
  en: |
    Chickpea and potato curry
    Soften the chopped onion in the oil for 5 minutes. Stir in the curry powder and tomato paste.
    Add the cubed potatoes, chickpeas, coconut milk, water and salt. Cover and simmer for 20 minutes.
    Add the peas and cook uncovered for 4 minutes.
  ru: |
    Карри из нута с картофелем
    Обжаривайте нарезанный лук в масле 5 минут. Вмешайте карри и томатную пасту.
    Добавьте кубики картофеля, нут, кокосовое молоко, воду и соль. Тушите под крышкой 20 минут.
    Всыпьте горошек и готовьте без крышки 4 минуты.

rajma:
  servings: 4
  minutes: 30
  meals: [lunch, dinner]
  tags: [indian, budget, batch]
  cover: [plate, left rice, right tomato-sauce kidney-bean]
  ingredients: [600 g kidney-beans, 400 g canned-tomatoes, 2 onion, 15 g ginger, 3 clove garlic, 2 tsp cumin, 2 tsp curry, 2 tbsp oil, 200 ml water, 240 g rice, salt]
  en: |
    Kidney bean curry with rice
    Fry the chopped onions in the oil for 8 minutes. Stir in the grated ginger and garlic and the spices.
    Add the tomatoes, beans, water and salt. Simmer for 15 minutes, crushing some beans to thicken the sauce.
    Meanwhile boil the rice for 12 minutes, drain and serve with the curry.
  ru: |
    Карри из красной фасоли с рисом
    Жарьте нарезанный лук в масле 8 минут. Вмешайте тёртые имбирь и чеснок и специи.
    Добавьте томаты, фасоль, воду и соль. Тушите 15 минут, размяв часть фасоли для густоты.
    Тем временем варите рис 12 минут, слейте воду и подайте с карри.

keema-with-peas:
  servings: 4
  minutes: 35
  meals: [dinner]
  tags: [indian, onePan, batch]
  cover: [pan, all mince pea potato]
  ingredients: [500 g ground-beef, 650 g potatoes, 200 g peas, 400 g canned-tomatoes, 1 onion, 2 clove garlic, 3 tsp curry, 1 tbsp oil, 250 ml water, salt]
  en: |
    Beef keema with potatoes and peas
    Fry the beef with the chopped onion and garlic in the oil for 7 minutes. Stir in the curry powder.
    Add the finely diced potatoes, water and salt, cover and simmer for 12 minutes.
    Add the tomatoes and peas and cook for 10 minutes, until the potatoes are soft.
  ru: |
    Кима из говядины с картофелем и горошком
    Жарьте фарш с рублеными луком и чесноком в масле 7 минут. Вмешайте карри.
    Добавьте мелкие кубики картофеля, воду и соль и тушите под крышкой 12 минут.
    Добавьте томаты и горошек и готовьте 10 минут до мягкости картофеля.

turkey-bean-chili:
  servings: 4
  minutes: 35
  meals: [lunch, dinner]
  tags: [mexican, onePan, budget, childFriendly, batch]
  cover: [pot, all ragu white-bean corn]
  ingredients: [500 g ground-turkey, 480 g white-beans, 250 g corn, 400 g canned-tomatoes, 1 bell-pepper, 1 onion, 2 tsp paprika, 1 tsp cumin, 2 tbsp oil, 200 ml water, salt]
  en: |
    Mild turkey chili
    Fry the turkey with the diced onion and pepper in the oil for 8 minutes, breaking up the lumps.
    Add the spices, tomatoes, beans, corn, water and salt. Simmer, partly covered, for 20 minutes.
  ru: |
    Неострое чили с индейкой
    Жарьте фарш с кубиками лука и перца в масле 8 минут, разбивая комочки.
    Добавьте специи, томаты, фасоль, кукурузу, воду и соль. Тушите под приоткрытой крышкой 20 минут.

lentil-bolognese:
  servings: 4
  minutes: 35
  meals: [lunch, dinner]
  tags: [italian, pasta, budget, childFriendly, batch]
  cover: [bowl, all spaghetti, center lentil-stew diced-carrot]
  ingredients: [170 g red-lentils, 300 g spaghetti, 400 g canned-tomatoes, 2 carrot, 1 onion, 2 clove garlic, 2 tbsp olive-oil, 2 tsp oregano, 500 ml water, salt]
  en: |
    Lentil Bolognese
    Soften the finely chopped onion, carrots and garlic in the oil for 6 minutes.
    Add the rinsed lentils and water and simmer for 10 minutes. Add the tomatoes, oregano and salt and cook for 12 minutes.
    Boil the spaghetti for 9 minutes, drain and top with the sauce.
  ru: |
    Болоньезе из чечевицы
    Обжаривайте мелко нарезанные лук, морковь и чеснок в масле 6 минут.
    Добавьте промытую чечевицу и воду и варите 10 минут. Добавьте томаты, орегано и соль и тушите 12 минут.
    Варите спагетти 9 минут, слейте воду и полейте соусом.

moroccan-chicken:
  servings: 4
  minutes: 40
  meals: [dinner]
  tags: [middleEastern, batch]
  cover: [plate, all couscous, center gravy chicken apricot chickpea]
  ingredients: [500 g chicken-thighs, 240 g chickpeas, 80 g dried-apricots, 2 carrot, 1 onion, 400 g canned-tomatoes, 2 tsp cumin, 0.5 tsp cinnamon, 2 tbsp olive-oil, 200 ml water, 180 g couscous, salt]
  en: |
    Moroccan chicken with apricots
    Brown pieces of the chicken with the chopped onion in the oil for 7 minutes.
    Add the spices, sliced carrots, halved apricots, chickpeas, tomatoes, water and salt. Cover and simmer for 25 minutes.
    Cover the couscous with an equal volume of boiling water for 5 minutes, fluff and serve with the stew.
  ru: |
    Курица с курагой по-мароккански
    Обжаривайте кусочки курицы с нарезанным луком в масле 7 минут.
    Добавьте специи, кружки моркови, половинки кураги, нут, томаты, воду и соль. Тушите под крышкой 25 минут.
    Залейте кускус равным объёмом кипятка на 5 минут, разрыхлите и подайте с курицей.

peanut-sweet-potato-stew:
  servings: 4
  minutes: 35
  meals: [lunch, dinner]
  tags: [onePan, batch]
  cover: [pot, all red-curry sweet-potato chickpea spinach]
  ingredients: [700 g sweet-potatoes, 400 g chickpeas, 6 tbsp peanut-butter, 400 g canned-tomatoes, 100 g spinach, 1 onion, 15 g ginger, 1 tbsp oil, 500 ml water, salt]
  en: |
    Sweet potato and peanut stew
    Soften the chopped onion and ginger in the oil for 5 minutes.
    Add the cubed sweet potatoes, tomatoes, chickpeas, water and salt. Cover and simmer for 20 minutes.
    Stir in the peanut butter and spinach and cook for 2 minutes.
  ru: |
    Рагу из батата с арахисовой пастой
    Обжаривайте рубленые лук и имбирь в масле 5 минут.
    Добавьте кубики батата, томаты, нут, воду и соль. Тушите под крышкой 20 минут.
    Вмешайте арахисовую пасту и шпинат и готовьте 2 минуты.

pork-barley-stew:
  servings: 4
  minutes: 60
  meals: [lunch, dinner]
  tags: [russian, onePan, budget, batch]
  cover: [pot, all barley pork carrot]
  ingredients: [450 g pork-shoulder, 250 g barley, 2 carrot, 2 onion, 1.5 tbsp oil, 900 ml water, 1 bay-leaf, salt, pepper]
  en: |
    Pearl barley with pork
    Brown small cubes of the pork with the chopped onions and carrots in the oil for 8 minutes.
    Add the rinsed barley, boiling water, bay leaf, salt and pepper.
    Cover and simmer for 45 minutes, until the barley is tender, adding water if the pot gets dry.
  ru: |
    Перловка со свининой
    Обжаривайте небольшие кубики свинины с нарезанными луком и морковью в масле 8 минут.
    Добавьте промытую перловку, кипяток, лавровый лист, соль и перец.
    Тушите под крышкой 45 минут до мягкости крупы, при необходимости подливая воду.

chicken-cacciatore:
  servings: 4
  minutes: 40
  meals: [dinner]
  tags: [italian, onePan, batch]
  cover: [pot, all tomato-sauce chicken mushroom olive]
  ingredients: [650 g chicken-thighs, 480 g white-beans, 250 g mushrooms, 400 g canned-tomatoes, 1 bell-pepper, 1 onion, 50 g olives, 2.5 tbsp olive-oil, 2 tsp oregano, salt]
  en: |
    Chicken cacciatore with white beans
    Brown the chicken in the oil for 6 minutes and lift out. Fry the sliced mushrooms, pepper and onion for 7 minutes.
    Return the chicken with the tomatoes, beans, olives, oregano and salt. Cover and simmer for 20 minutes.
  ru: |
    Курица по-охотничьи с белой фасолью
    Обжаривайте курицу в масле 6 минут и выньте. Жарьте нарезанные грибы, перец и лук 7 минут.
    Верните курицу, добавьте томаты, фасоль, маслины, орегано и соль. Тушите под крышкой 20 минут.

pumpkin-lentil-curry:
  servings: 4
  minutes: 30
  meals: [lunch, dinner]
  tags: [indian, onePan, batch]
  cover: [pot, all dal pumpkin parsley]
  ingredients: [600 g pumpkin, 300 g red-lentils, 300 ml coconut-milk, 1 onion, 2 clove garlic, 3 tsp curry, 1 tbsp oil, 750 ml water, 1 tbsp lemon-juice, 10 g cilantro, salt]
  en: |
    Pumpkin and lentil curry
    Soften the chopped onion and garlic in the oil for 4 minutes and stir in the curry powder.
    Add the cubed pumpkin, rinsed lentils, coconut milk and water. Simmer for 20 minutes, stirring now and then.
    Season with the salt and lemon juice and top with the cilantro.
  ru: |
    Карри из тыквы с чечевицей
    Обжаривайте рубленые лук и чеснок в масле 4 минуты и вмешайте карри.
    Добавьте кубики тыквы, промытую чечевицу, кокосовое молоко и воду. Тушите 20 минут, иногда помешивая.
    Приправьте солью и лимонным соком и посыпьте кинзой.

azu:
  servings: 4
  minutes: 60
  meals: [dinner]
  tags: [russian, onePan, batch]
  cover: [plate, all gravy beef-strip fried-potato pickle]
  ingredients: [500 g beef, 800 g potatoes, 180 g pickles, 2 onion, 2 tbsp tomato-paste, 2 clove garlic, 3 tbsp oil, 400 ml water, salt, pepper]
  en: |
    Tatar beef azu
    Cut the beef into strips and brown with the sliced onions in half the oil for 7 minutes. Add the tomato paste and water, cover and simmer for 25 minutes.
    Meanwhile cut the potatoes into sticks and fry in the remaining oil for 12 minutes, until almost tender.
    Add them to the beef with the sliced pickles and garlic. Simmer for 15 minutes and season.
  ru: |
    Азу по-татарски
    Нарежьте говядину полосками и обжаривайте с луком в половине масла 7 минут. Добавьте томатную пасту и воду и тушите под крышкой 25 минут.
    Тем временем нарежьте картофель брусочками и жарьте в оставшемся масле 12 минут почти до готовности.
    Переложите к мясу вместе с нарезанными огурцами и чесноком. Тушите 15 минут, посолите и поперчите.

chickpea-plov:
  servings: 4
  minutes: 45
  meals: [lunch, dinner]
  tags: [middleEastern, onePan, budget, batch]
  cover: [pot, all plov chickpea carrot-strip raisin]
  ingredients: [280 g rice, 360 g chickpeas, 4 carrot, 2 onion, 40 g raisins, 4 tbsp oil, 2 tsp cumin, 4 clove garlic, 550 ml water, salt]
  en: |
    Chickpea plov with raisins
    Fry the sliced onions and carrot sticks in the oil in a heavy pot for 10 minutes.
    Add the cumin, chickpeas, raisins, whole garlic cloves and salt. Spread the rinsed rice on top and pour in the boiling water.
    Cover and cook over low heat for 20 minutes. Rest for 10 minutes, then stir.
  ru: |
    Плов с нутом и изюмом
    Жарьте лук полукольцами и морковь соломкой в масле в казане 10 минут.
    Добавьте зиру, нут, изюм, целые зубчики чеснока и соль. Сверху разровняйте промытый рис и влейте кипяток.
    Готовьте под крышкой на слабом огне 20 минут. Дайте постоять 10 минут и перемешайте.

pork-and-bean-stew:
  servings: 4
  minutes: 60
  meals: [lunch, dinner]
  tags: [onePan, budget, batch]
  cover: [pot, all tomato-sauce pork kidney-bean carrot]
  ingredients: [500 g pork-shoulder, 650 g kidney-beans, 400 g canned-tomatoes, 2 carrot, 1 onion, 3 clove garlic, 2 tsp paprika, 1 tbsp oil, 250 ml water, salt]
  en: |
    Pork and bean stew
    Brown small cubes of the pork with the chopped onion and carrots in the oil for 8 minutes.
    Add the garlic, paprika, tomatoes, water and salt. Cover and simmer for 35 minutes.
    Add the beans and cook uncovered for 10 minutes.
  ru: |
    Свинина, тушённая с фасолью
    Обжаривайте небольшие кубики свинины с нарезанными луком и морковью в масле 8 минут.
    Добавьте чеснок, паприку, томаты, воду и соль. Тушите под крышкой 35 минут.
    Положите фасоль и готовьте без крышки 10 минут.

lentil-mushroom-stew:
  servings: 4
  minutes: 45
  meals: [lunch, dinner]
  tags: [onePan, budget, batch]
  cover: [bowl, all lentil-stew mushroom potato]
  ingredients: [280 g lentils, 400 g mushrooms, 500 g potatoes, 2 carrot, 1 onion, 2 tbsp tomato-paste, 3 tbsp oil, 1 tsp thyme, 1 l water, salt]
  en: |
    Lentil and mushroom stew
    Fry the quartered mushrooms with the chopped onion and carrots in the oil for 8 minutes.
    Add the rinsed lentils, thyme and water and simmer for 10 minutes.
    Add the cubed potatoes, tomato paste and salt. Cover and cook for 20 minutes, until tender.
  ru: |
    Рагу из чечевицы с грибами
    Жарьте четвертинки грибов с нарезанными луком и морковью в масле 8 минут.
    Добавьте промытую чечевицу, тимьян и воду и варите 10 минут.
    Положите кубики картофеля, томатную пасту и соль. Тушите под крышкой 20 минут до мягкости.

chicken-cabbage-rice:
  servings: 4
  minutes: 40
  meals: [lunch, dinner]
  tags: [russian, onePan, budget, childFriendly, batch]
  cover: [pan, all red-rice chicken cabbage]
  ingredients: [550 g chicken-thighs, 600 g cabbage, 220 g rice, 1 carrot, 1 onion, 2 tbsp tomato-paste, 2.5 tbsp oil, 500 ml water, salt]
  en: |
    Chicken braised with cabbage and rice
    Brown pieces of the chicken with the chopped onion and grated carrot in the oil for 7 minutes. Add the shredded cabbage and stir until it wilts.
    Add the rinsed rice, tomato paste, boiling water and salt. Cover and cook over low heat for 22 minutes.
  ru: |
    Капуста, тушённая с курицей и рисом
    Обжаривайте кусочки курицы с нарезанным луком и тёртой морковью в масле 7 минут. Добавьте нашинкованную капусту и помешивайте, пока она не осядет.
    Добавьте промытый рис, томатную пасту, кипяток и соль. Готовьте под крышкой на слабом огне 22 минуты.

japanese-chicken-curry:
  servings: 4
  minutes: 40
  meals: [dinner]
  tags: [asian, budget, childFriendly, batch]
  cover: [plate, left rice, right gravy chicken potato carrot]
  ingredients: [500 g chicken-thighs, 400 g potatoes, 2 carrot, 1 onion, 1 apple, 3 tsp curry, 25 g flour, 2 tbsp soy-sauce, 2 tbsp oil, 600 ml water, 220 g rice]
  en: |
    Japanese chicken curry
    Brown pieces of the chicken with the sliced onion in the oil for 6 minutes. Stir in the flour and curry powder, then gradually the water.
    Add chunks of potato and carrot, the grated apple and soy sauce. Cover and simmer for 22 minutes, stirring now and then.
    Meanwhile boil the rice for 12 minutes, drain and serve beside the curry.
  ru: |
    Японское карри с курицей
    Обжаривайте кусочки курицы с нарезанным луком в масле 6 минут. Вмешайте муку и карри, затем постепенно влейте воду.
    Добавьте крупные куски картофеля и моркови, тёртое яблоко и соевый соус. Тушите под крышкой 22 минуты, иногда помешивая.
    Тем временем варите рис 12 минут, слейте воду и подайте с карри.

turkey-bulgur-pot:
  servings: 4
  minutes: 30
  meals: [lunch, dinner]
  tags: [onePan, childFriendly, batch]
  cover: [pot, all bulgur boiled-chicken pepper]
  ingredients: [550 g turkey, 280 g bulgur, 1 bell-pepper, 1 carrot, 1 onion, 1 tbsp tomato-paste, 3 tbsp oil, 600 ml water, salt]
  en: |
    One-pot turkey with bulgur
    Brown the cubed turkey in the oil for 4 minutes. Add the diced vegetables and fry for 5 minutes.
    Stir in the bulgur and tomato paste, then the water and salt. Cover and simmer for 15 minutes.
  ru: |
    Булгур с индейкой и овощами
    Обжаривайте кубики индейки в масле 4 минуты. Добавьте нарезанные овощи и жарьте 5 минут.
    Вмешайте булгур и томатную пасту, влейте воду и посолите. Тушите под крышкой 15 минут.

eggplant-chickpea-stew:
  servings: 4
  minutes: 40
  meals: [lunch, dinner]
  tags: [middleEastern, onePan, budget, batch]
  cover: [pan, all tomato-sauce eggplant chickpea parsley]
  ingredients: [1.5 eggplant, 720 g chickpeas, 600 g canned-tomatoes, 2 onion, 3 clove garlic, 5 tbsp olive-oil, 2 tsp cumin, 15 g parsley, salt]
  en: |
    Lebanese eggplant and chickpea stew
    Fry the cubed eggplant and sliced onions in the oil for 12 minutes, until golden.
    Add the chopped garlic, cumin, tomatoes, chickpeas and salt. Cover and simmer for 20 minutes. Top with the parsley.
  ru: |
    Баклажаны с нутом по-ливански
    Жарьте кубики баклажана и нарезанный лук в масле 12 минут до золотистого цвета.
    Добавьте рубленый чеснок, зиру, томаты, нут и соль. Тушите под крышкой 20 минут. Посыпьте петрушкой.
