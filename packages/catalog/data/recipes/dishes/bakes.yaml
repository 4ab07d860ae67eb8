potato-mince-bake:
  servings: 4
  minutes: 60
  meals: [lunch, dinner]
  tags: [russian, oven, childFriendly, batch]
  cover: [dish, all melted-cheese potato-slice, bottom mince]
  ingredients: [900 g potatoes, 450 g ground-turkey, 1 onion, 150 g sour-cream, 2 egg, 80 g cheese, 1 tbsp oil, salt]
  en: |
    Potato and turkey bake
    Heat the oven to 190 °C. Slice the potatoes, boil for 6 minutes and drain. Fry the turkey and chopped onion in the oil for 7 minutes and add salt.
    Layer half the potatoes, the meat and the remaining potatoes in a dish. Pour over the eggs beaten with the sour cream and salt.
    Top with the grated cheese and bake for 35 minutes.
  ru: |
    Картофельная запеканка с индейкой
    Разогрейте духовку до 190 °C. Нарежьте картофель кружками, варите 6 минут и слейте воду. Жарьте фарш с луком в масле 7 минут и посолите.
    Выложите в форму половину картофеля, фарш и оставшийся картофель. Залейте яйцами, взбитыми со сметаной и солью.
    Посыпьте тёртым сыром и запекайте 35 минут.

baked-ziti:
  servings: 5
  minutes: 45
  meals: [dinner]
  tags: [italian, pasta, oven, childFriendly, batch]
  cover: [dish, all red-penne mozzarella parsley]
  ingredients: [320 g pasta, 400 g ground-beef, 800 g canned-tomatoes, 180 g mozzarella, 1 onion, 2 clove garlic, 2 tsp oregano, 1 tbsp olive-oil, salt]
  en: |
    Baked pasta with beef and mozzarella
    Heat the oven to 200 °C. Brown the beef with the chopped onion and garlic in the oil. Add the tomatoes, oregano and salt and simmer for 10 minutes.
    Boil the pasta for 7 minutes, drain and mix with the sauce in a baking dish.
    Top with the torn mozzarella and bake for 20 minutes.
  ru: |
    Паста, запечённая с фаршем и моцареллой
    Разогрейте духовку до 200 °C. Обжарьте фарш с рублеными луком и чесноком в масле. Добавьте томаты, орегано и соль и тушите 10 минут.
    Варите макароны 7 минут, слейте воду и смешайте с соусом в форме.
    Разложите сверху кусочки моцареллы и запекайте 20 минут.

tuna-pasta-bake:
  servings: 4
  minutes: 40
  meals: [lunch, dinner]
  tags: [pasta, oven, childFriendly, batch]
  cover: [dish, all cheese-penne tuna corn]
  ingredients: [260 g pasta, 260 g tuna, 150 g corn, 500 ml milk, 100 g cheese, 30 g butter, 30 g flour, salt]
  en: |
    Tuna and corn pasta bake
    Heat the oven to 200 °C. Boil the pasta for 7 minutes and drain.
    Melt the butter, stir in the flour and gradually whisk in the milk. Simmer for 3 minutes and add salt.
    Mix the pasta, sauce, tuna and corn in a dish, top with the grated cheese and bake for 20 minutes.
  ru: |
    Запеканка из макарон с тунцом и кукурузой
    Разогрейте духовку до 200 °C. Варите макароны 7 минут и слейте воду.
    Растопите масло, вмешайте муку и постепенно влейте молоко, работая венчиком. Варите 3 минуты и посолите.
    Смешайте в форме макароны, соус, тунец и кукурузу, посыпьте тёртым сыром и запекайте 20 минут.

chicken-broccoli-rice-bake:
  servings: 4
  minutes: 55
  meals: [lunch, dinner]
  tags: [oven, childFriendly, batch]
  cover: [dish, all melted-cheese chicken broccoli]
  ingredients: [500 g chicken-breast, 220 g rice, 350 g broccoli, 150 ml cream, 100 g cheese, 450 ml water, 2 clove garlic, salt]
  en: |
    Chicken, broccoli and rice bake
    Heat the oven to 200 °C. Mix the rinsed rice, cubed chicken, crushed garlic, cream, boiling water and salt in a dish.
    Cover tightly with foil and bake for 25 minutes.
    Stir in small broccoli florets, cover and bake for 10 minutes. Top with the grated cheese and bake uncovered for 8 minutes.
  ru: |
    Рис, запечённый с курицей и брокколи
    Разогрейте духовку до 200 °C. Смешайте в форме промытый рис, кубики курицы, давленый чеснок, сливки, кипяток и соль.
    Плотно накройте фольгой и запекайте 25 минут.
    Вмешайте мелкие соцветия брокколи, накройте и запекайте 10 минут. Посыпьте тёртым сыром и запекайте без фольги 8 минут.

lentil-shepherds-pie:
  servings: 4
  minutes: 60
  meals: [dinner]
  tags: [oven, budget, batch]
  cover: [dish, all browned-mash, right lentil-stew pea diced-carrot]
  ingredients: [220 g lentils, 900 g potatoes, 2 carrot, 1 onion, 120 g peas, 2 tbsp tomato-paste, 4 tbsp olive-oil, 1 tsp thyme, 650 ml water, salt]
  en: |
    Lentil shepherd's pie
    Soften the diced onion and carrots in a quarter of the oil. Add the lentils, thyme and water and simmer for 25 minutes. Stir in the tomato paste, peas and salt.
    Meanwhile heat the oven to 220 °C. Boil the peeled potatoes for 20 minutes and mash with the remaining oil, salt and a little of their water.
    Spread the mash over the lentils in a dish and bake for 20 minutes.
  ru: |
    Пастуший пирог с чечевицей
    Обжарьте кубики лука и моркови в четверти масла. Добавьте чечевицу, тимьян и воду и варите 25 минут. Вмешайте томатную пасту, горошек и соль.
    Тем временем разогрейте духовку до 220 °C. Варите очищенный картофель 20 минут и разомните с оставшимся маслом, солью и небольшим количеством отвара.
    Выложите чечевицу в форму, накройте пюре и запекайте 20 минут.

bean-enchiladas:
  servings: 4
  minutes: 35
  meals: [dinner]
  tags: [mexican, oven, budget, batch]
  cover: [dish, all tomato-sauce enchilada*4 parsley]
  ingredients: [4 tortilla, 480 g kidney-beans, 150 g corn, 400 g canned-tomatoes, 120 g cheese, 1 onion, 2 tsp cumin, 2 tsp paprika, 1 tbsp oil, salt]
  en: |
    Bean enchiladas
    Heat the oven to 200 °C. Soften the chopped onion in the oil, add the spices, tomatoes and salt and simmer for 6 minutes.
    Mix the beans and corn with a third of the sauce. Roll up in the tortillas and lay seam down in a dish.
    Cover with the remaining sauce and grated cheese and bake for 18 minutes.
  ru: |
    Энчиладас с фасолью
    Разогрейте духовку до 200 °C. Обжарьте нарезанный лук в масле, добавьте специи, томаты и соль и тушите 6 минут.
    Смешайте фасоль и кукурузу с третью соуса. Заверните в тортильи и уложите в форму швом вниз.
    Полейте оставшимся соусом, посыпьте тёртым сыром и запекайте 18 минут.

fish-pie:
  servings: 4
  minutes: 60
  meals: [dinner]
  tags: [oven, budget, childFriendly]
  cover: [dish, all browned-mash dill, right cream-sauce fish pea]
  ingredients: [600 g pollock, 950 g potatoes, 150 g peas, 500 ml milk, 50 g butter, 30 g flour, 60 g cheese, 10 g dill, salt]
  en: |
    Fish pie with a potato crust
    Heat the oven to 200 °C. Boil the peeled potatoes for 20 minutes and mash with half the butter, a fifth of the milk and salt.
    Melt the remaining butter, stir in the flour and whisk in the remaining milk. Simmer until thick and add the cubed fish, peas, dill and salt.
    Pour into a dish, cover with the mash and grated cheese and bake for 25 minutes.
  ru: |
    Рыбная запеканка под картофельным пюре
    Разогрейте духовку до 200 °C. Варите очищенный картофель 20 минут и разомните с половиной масла, пятой частью молока и солью.
    Растопите оставшееся масло, вмешайте муку и остальное молоко. Уварите до густоты, добавьте кубики рыбы, горошек, укроп и соль.
    Переложите в форму, накройте пюре, посыпьте тёртым сыром и запекайте 25 минут.

stuffed-zucchini:
  servings: 4
  minutes: 50
  meals: [dinner]
  tags: [oven, batch]
  cover: [dish, all tomato-sauce zucchini-boat*3]
  ingredients: [4 zucchini, 500 g ground-turkey, 140 g rice, 200 g canned-tomatoes, 100 g cheese, 1 onion, 1.5 tbsp oil, salt]
  en: |
    Stuffed zucchini boats
    Heat the oven to 200 °C. Boil the rice for 10 minutes and drain. Halve the zucchini lengthwise and scoop out the middles.
    Fry the turkey with the chopped onion and zucchini flesh in the oil for 8 minutes. Stir in the rice, tomatoes and salt.
    Fill the boats, spoon any extra filling around them, top with the grated cheese and bake for 25 minutes.
  ru: |
    Фаршированные кабачки-лодочки
    Разогрейте духовку до 200 °C. Варите рис 10 минут и слейте воду. Разрежьте кабачки вдоль и выньте мякоть.
    Жарьте фарш с нарезанным луком и мякотью кабачков в масле 8 минут. Вмешайте рис, томаты и соль.
    Наполните лодочки, остаток начинки разложите вокруг, посыпьте тёртым сыром и запекайте 25 минут.

moussaka:
  servings: 4
  minutes: 60
  meals: [dinner]
  tags: [mediterranean, oven, batch]
  cover: [dish, all baked-curd eggplant-slice, bottom ragu]
  ingredients: [2 eggplant, 450 g ground-beef, 400 g canned-tomatoes, 1 onion, 250 g yogurt, 2 egg, 70 g cheese, 3 tbsp olive-oil, 0.5 tsp cinnamon, salt]
  en: |
    Easy moussaka
    Heat the oven to 220 °C. Slice the eggplants, brush with the oil, add salt and roast for 20 minutes.
    Meanwhile brown the beef with the chopped onion in a dry pan. Add the tomatoes, cinnamon and salt and simmer for 10 minutes.
    Layer the eggplant and meat in a dish. Cover with the yogurt beaten with the eggs and grated cheese and bake at 190 °C for 25 minutes.
  ru: |
    Простая мусака
    Разогрейте духовку до 220 °C. Нарежьте баклажаны кружками, смажьте маслом, посолите и запекайте 20 минут.
    Тем временем обжарьте фарш с нарезанным луком на сухой сковороде. Добавьте томаты, корицу и соль и тушите 10 минут.
    Выложите баклажаны и фарш слоями в форму. Залейте йогуртом, взбитым с яйцами и тёртым сыром, и запекайте при 190 °C 25 минут.

cabbage-pie:
  servings: 4
  minutes: 60
  meals: [lunch, dinner]
  tags: [russian, oven, budget, batch]
  cover: [board, all pie*1 cuts*1 dill]
  ingredients: [600 g cabbage, 300 ml kefir, 230 g flour, 4 egg, 60 g butter, 2 tsp baking-powder, 15 g dill, salt]
  en: |
    Cabbage pie with kefir batter
    Heat the oven to 190 °C. Soften the shredded cabbage in a third of the butter for 10 minutes. Add the dill and salt.
    Whisk the eggs, kefir and remaining melted butter with the flour, baking powder and a pinch of salt.
    Pour half the batter into a lined pan, add the cabbage and cover with the rest. Bake for 35–40 minutes, until a skewer comes out clean.
  ru: |
    Заливной пирог с капустой
    Разогрейте духовку до 190 °C. Тушите нашинкованную капусту в трети масла 10 минут. Добавьте укроп и соль.
    Взбейте яйца, кефир и оставшееся растопленное масло с мукой, разрыхлителем и щепоткой соли.
    Вылейте половину теста в форму с пергаментом, выложите капусту и залейте остальным. Выпекайте 35–40 минут до сухой шпажки.

potato-mushroom-gratin:
  servings: 4
  minutes: 60
  meals: [dinner]
  tags: [oven, budget, batch]
  cover: [dish, all baked-curd potato-slice mushroom]
  ingredients: [1000 g potatoes, 400 g mushrooms, 1 onion, 200 ml cream, 250 ml milk, 110 g cheese, 2 clove garlic, 1 tbsp oil, salt]
  en: |
    Potato and mushroom gratin
    Heat the oven to 200 °C. Fry the sliced mushrooms and onion in the oil for 8 minutes.
    Slice the potatoes thinly and simmer in the milk and cream with the crushed garlic and salt for 6 minutes, stirring gently.
    Layer in a dish with the mushrooms, pour in the liquid and top with the grated cheese. Bake for 35 minutes, until tender.
  ru: |
    Картофельный гратен с грибами
    Разогрейте духовку до 200 °C. Жарьте нарезанные грибы и лук в масле 8 минут.
    Тонко нарежьте картофель и варите в молоке со сливками, давленым чесноком и солью 6 минут, осторожно помешивая.
    Выложите в форму слоями с грибами, залейте жидкостью из кастрюли и посыпьте тёртым сыром. Запекайте 35 минут до мягкости.

sausage-tray-bake:
  servings: 4
  minutes: 45
  meals: [dinner]
  tags: [oven, onePan, childFriendly]
  cover: [tray, all potato-wedge pepper red-onion, center grilled-sausage*3]
  ingredients: [350 g sausage, 850 g potatoes, 2 bell-pepper, 1 red-onion, 1.5 tbsp oil, 1 tsp paprika, salt]
  en: |
    Sausage and potato tray bake
    Heat the oven to 210 °C. Toss potato wedges with the oil, paprika and salt and roast for 15 minutes.
    Add thick pieces of the sausage, peppers and onion and roast for 20 minutes, until browned.
  ru: |
    Колбаски с картофелем на противне
    Разогрейте духовку до 210 °C. Смешайте дольки картофеля с маслом, паприкой и солью и запекайте 15 минут.
    Добавьте крупно нарезанные колбаски, перец и лук и запекайте 20 минут до румяности.

spinach-tvorog-pasta-bake:
  servings: 4
  minutes: 40
  meals: [lunch, dinner]
  tags: [pasta, oven, batch]
  cover: [dish, all tomato-cheese spinach]
  ingredients: [280 g pasta, 300 g tvorog, 200 g spinach, 600 g canned-tomatoes, 125 g mozzarella, 2 clove garlic, 1 tbsp olive-oil, 1 tsp oregano, salt]
  en: |
    Spinach and tvorog pasta bake
    Heat the oven to 200 °C. Boil the pasta for 7 minutes, stir in the spinach and drain.
    Warm the chopped garlic in the oil, add the tomatoes, oregano and salt and simmer for 6 minutes.
    Mix with the pasta in a dish, dot with the salted tvorog and torn mozzarella and bake for 20 minutes.
  ru: |
    Паста, запечённая со шпинатом и творогом
    Разогрейте духовку до 200 °C. Варите макароны 7 минут, добавьте шпинат и слейте воду.
    Прогрейте рубленый чеснок в масле, добавьте томаты, орегано и соль и тушите 6 минут.
    Смешайте в форме с макаронами, разложите сверху подсоленный творог и моцареллу и запекайте 20 минут.

pumpkin-chickpea-tray:
  servings: 4
  minutes: 40
  meals: [lunch, dinner]
  tags: [oven, onePan, budget, batch]
  cover: [tray, all pumpkin chickpea red-onion seeds]
  ingredients: [800 g pumpkin, 720 g chickpeas, 2 red-onion, 50 g pumpkin-seeds, 4 tbsp olive-oil, 2 tsp cumin, 2 tsp paprika, 2 tbsp lemon-juice, salt]
  en: |
    Roasted pumpkin with chickpeas
    Heat the oven to 220 °C. Toss cubes of pumpkin, onion wedges and the well-drained chickpeas with the oil, spices and salt.
    Roast for 25 minutes, scatter the seeds over and roast for 5 minutes. Sprinkle with the lemon juice.
  ru: |
    Тыква, запечённая с нутом
    Разогрейте духовку до 220 °C. Смешайте кубики тыквы, дольки лука и обсушенный нут с маслом, специями и солью.
    Запекайте 25 минут, посыпьте семечками и запекайте 5 минут. Сбрызните лимонным соком.
