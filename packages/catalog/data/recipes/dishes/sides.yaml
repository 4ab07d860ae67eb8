mashed-potatoes:
  servings: 4
  minutes: 30
  meals: []
  tags: [side, budget, childFriendly, batch]
  cover: [plate, all mash, middle butter*1]
  ingredients: [800 g potatoes, 150 ml milk, 30 g butter, salt]
  en: |
    Mashed potatoes
    Peel and quarter the potatoes and boil in salted water for 20 minutes, until soft.
    Drain well and mash with the butter, then beat in the hot milk a little at a time.
  ru: |
    Картофельное пюре
    Очистите картофель, разрежьте на четвертинки и варите в подсоленной воде 20 минут до мягкости.
    Слейте воду, разомните с маслом и понемногу вмешайте горячее молоко.

dill-potatoes:
  servings: 4
  minutes: 25
  meals: []
  tags: [russian, side, budget, childFriendly]
  cover: [bowl, all new-potato*7 dill]
  ingredients: [800 g potatoes, 1.5 tbsp oil, 15 g dill, 1 clove garlic, salt]
  en: |
    Boiled potatoes with dill
    Peel the potatoes, halve the large ones and boil in salted water for 20 minutes.
    Drain, add the oil, chopped dill and crushed garlic, cover and shake the pot gently.
  ru: |
    Отварной картофель с укропом
    Очистите картофель, крупный разрежьте пополам и варите в подсоленной воде 20 минут.
    Слейте воду, добавьте масло, рубленый укроп и давленый чеснок, накройте и слегка встряхните кастрюлю.

potato-wedges:
  servings: 4
  minutes: 45
  meals: []
  tags: [oven, side, budget, childFriendly]
  cover: [tray, all potato-wedge paprika]
  ingredients: [800 g potatoes, 2 tbsp oil, 2 tsp paprika, salt]
  en: |
    Oven potato wedges
    Heat the oven to 220 °C. Scrub the potatoes, cut into wedges and pat dry.
    Toss with the oil, paprika and salt. Roast in one layer for 35 minutes, turning once.
  ru: |
    Картофель по-деревенски
    Разогрейте духовку до 220 °C. Вымойте картофель щёткой, нарежьте дольками и обсушите.
    Смешайте с маслом, паприкой и солью. Запекайте в один слой 35 минут, один раз перевернув.

steamed-rice:
  servings: 4
  minutes: 20
  meals: []
  tags: [side, budget, childFriendly]
  cover: [bowl, all rice]
  ingredients: [220 g rice, 400 ml water, 1 tsp oil, salt]
  en: |
    Fluffy rice
    Rinse the rice until the water runs clear. Bring to a boil with the measured water, oil and salt.
    Cover and cook over the lowest heat for 12 minutes. Leave covered off the heat for 5 minutes, then fluff with a fork.
  ru: |
    Рассыпчатый рис
    Промойте рис до прозрачной воды. Залейте отмеренной водой, добавьте масло и соль и доведите до кипения.
    Варите под крышкой на самом слабом огне 12 минут. Дайте постоять 5 минут и разрыхлите вилкой.

plain-buckwheat:
  servings: 4
  minutes: 20
  meals: []
  tags: [russian, side, budget, childFriendly, batch]
  cover: [bowl, all buckwheat, middle butter*1]
  ingredients: [220 g buckwheat, 500 ml water, 1 tbsp oil, salt]
  en: |
    Fluffy buckwheat
    Rinse and drain the buckwheat, then toast it in the oil in a saucepan for 2 minutes.
    Add the boiling water and salt, cover and cook over low heat for 15 minutes without stirring.
  ru: |
    Рассыпчатая гречка
    Промойте гречку, дайте воде стечь и прогрейте крупу в кастрюле с маслом 2 минуты.
    Влейте кипяток, посолите и варите под крышкой на слабом огне 15 минут, не перемешивая.

buttered-pasta:
  servings: 4
  minutes: 15
  meals: []
  tags: [side, budget, childFriendly]
  cover: [plate, all penne, middle butter*1]
  ingredients: [240 g pasta, 20 g butter, salt]
  en: |
    Buttered pasta
    Boil the pasta in plenty of salted water for 10 minutes, or as the package says.
    Drain, leaving a spoonful of the water in the pot, and toss with the butter.
  ru: |
    Макароны с маслом
    Варите макароны в большом количестве подсоленной воды 10 минут или по инструкции на упаковке.
    Слейте воду, оставив ложку в кастрюле, и перемешайте с маслом.

bulgur-pilaf:
  servings: 4
  minutes: 25
  meals: []
  tags: [middleEastern, side, budget, batch]
  cover: [bowl, all bulgur onion paprika]
  ingredients: [200 g bulgur, 1 onion, 1 tbsp tomato-paste, 1.5 tbsp olive-oil, 450 ml water, salt]
  en: |
    Tomato bulgur pilaf
    Soften the chopped onion in the oil for 5 minutes. Stir in the tomato paste and bulgur.
    Add the water and salt, cover and simmer for 12 minutes. Rest for 5 minutes before serving.
  ru: |
    Булгур с томатом
    Обжаривайте нарезанный лук в масле 5 минут. Вмешайте томатную пасту и булгур.
    Влейте воду, посолите и варите под крышкой 12 минут. Перед подачей дайте постоять 5 минут.

herb-couscous:
  servings: 4
  minutes: 10
  meals: []
  tags: [mediterranean, side, budget]
  cover: [bowl, all couscous parsley, top lemon*1]
  ingredients: [200 g couscous, 250 ml water, 1 tbsp olive-oil, 1 tbsp lemon-juice, 15 g parsley, salt]
  en: |
    Lemon and parsley couscous
    Pour the boiling water over the couscous, add salt, cover and leave for 5 minutes.
    Fluff with a fork and stir in the oil, lemon juice and chopped parsley.
  ru: |
    Кускус с лимоном и петрушкой
    Залейте кускус кипятком, посолите, накройте и оставьте на 5 минут.
    Разрыхлите вилкой и добавьте масло, лимонный сок и рубленую петрушку.

barley-with-onions:
  servings: 4
  minutes: 55
  meals: []
  tags: [russian, side, budget, batch]
  cover: [bowl, all barley diced-carrot, middle fried-onion]
  ingredients: [190 g barley, 1 onion, 1 carrot, 2 tbsp oil, salt]
  en: |
    Pearl barley with fried onion
    Rinse the barley and boil it in plenty of salted water for 45 minutes, until tender. Drain.
    Fry the chopped onion and grated carrot in the oil for 8 minutes, then stir in the barley and heat through.
  ru: |
    Перловка с жареным луком
    Промойте перловку и варите в большом количестве подсоленной воды 45 минут до мягкости. Слейте воду.
    Жарьте нарезанный лук и тёртую морковь в масле 8 минут, добавьте перловку и прогрейте.

creamy-polenta:
  servings: 4
  minutes: 20
  meals: []
  tags: [italian, side, budget, childFriendly]
  cover: [bowl, all polenta parmesan]
  ingredients: [150 g cornmeal, 550 ml water, 200 ml milk, 40 g cheese, 10 g butter, salt]
  en: |
    Creamy polenta
    Bring the water and milk to a boil with a little salt and whisk in the cornmeal in a thin stream.
    Cook over low heat for 15 minutes, stirring often. Beat in the butter and grated cheese.
  ru: |
    Сливочная полента
    Доведите воду с молоком до кипения, посолите и тонкой струйкой всыпьте крупу, работая венчиком.
    Варите на слабом огне 15 минут, часто помешивая. Вмешайте масло и тёртый сыр.

rice-with-vegetables:
  servings: 4
  minutes: 25
  meals: []
  tags: [side, budget, childFriendly]
  cover: [plate, all rice diced-carrot pea corn]
  ingredients: [170 g rice, 1 carrot, 100 g peas, 100 g corn, 1 tbsp oil, 350 ml water, salt]
  en: |
    Rice with peas and corn
    Fry the finely diced carrot in the oil for 3 minutes. Add the rinsed rice, water and salt.
    Bring to a boil, scatter the peas and corn on top, cover and cook over low heat for 15 minutes. Fluff with a fork.
  ru: |
    Рис с горошком и кукурузой
    Обжаривайте мелко нарезанную морковь в масле 3 минуты. Добавьте промытый рис, воду и соль.
    Доведите до кипения, высыпьте сверху горошек и кукурузу и варите под крышкой на слабом огне 15 минут. Разрыхлите вилкой.

garlic-quinoa:
  servings: 4
  minutes: 20
  meals: []
  tags: [side, batch]
  cover: [plate, all quinoa parsley]
  ingredients: [200 g quinoa, 400 ml water, 1 clove garlic, 1 tbsp olive-oil, 10 g parsley, salt]
  en: |
    Garlic quinoa
    Rinse the quinoa well. Warm the chopped garlic in the oil, then add the quinoa, water and salt.
    Cover and simmer for 15 minutes. Fluff with a fork and stir in the chopped parsley.
  ru: |
    Киноа с чесноком
    Тщательно промойте киноа. Прогрейте рубленый чеснок в масле, добавьте крупу, воду и соль.
    Варите под крышкой 15 минут. Разрыхлите вилкой и вмешайте рубленую петрушку.

pea-mash:
  servings: 4
  minutes: 60
  meals: []
  tags: [russian, side, budget, batch]
  cover: [bowl, all pea-puree, middle fried-onion]
  ingredients: [220 g split-peas, 700 ml water, 1 onion, 1.5 tbsp oil, salt]
  en: |
    Split pea mash
    Rinse the peas and simmer in the water, partly covered, for 50 minutes, until they fall apart. Stir now and then and add water if they stick.
    Fry the chopped onion in the oil for 8 minutes. Salt and mash the peas and spoon the onion over them.
  ru: |
    Гороховое пюре
    Промойте горох и варите в воде под приоткрытой крышкой 50 минут, пока не разварится. Помешивайте и при необходимости подливайте воду.
    Жарьте нарезанный лук в масле 8 минут. Посолите и разомните горох, сверху выложите лук.

roasted-sweet-potatoes:
  servings: 4
  minutes: 35
  meals: []
  tags: [oven, side, childFriendly]
  cover: [tray, all sweet-wedge]
  ingredients: [750 g sweet-potatoes, 2 tbsp olive-oil, 1 tsp paprika, salt]
  en: |
    Roasted sweet potatoes
    Heat the oven to 220 °C. Peel the sweet potatoes and cut into thick sticks.
    Toss with the oil, paprika and salt. Roast, well spaced, for 25 minutes, turning once.
  ru: |
    Запечённый батат
    Разогрейте духовку до 220 °C. Очистите батат и нарежьте толстыми брусочками.
    Смешайте с маслом, паприкой и солью. Свободно разложите на противне и запекайте 25 минут, один раз перевернув.

braised-cabbage:
  servings: 4
  minutes: 40
  meals: []
  tags: [russian, side, budget, batch]
  cover: [plate, all braised-cabbage carrot-strip]
  ingredients: [800 g cabbage, 1 carrot, 1 onion, 2 tbsp tomato-paste, 2 tbsp oil, 150 ml water, 1 bay-leaf, salt]
  en: |
    Braised cabbage
    Fry the chopped onion and grated carrot in the oil for 5 minutes. Add the shredded cabbage and stir until it wilts.
    Add the tomato paste, water, bay leaf and salt. Cover and braise for 25 minutes.
  ru: |
    Тушёная капуста
    Обжаривайте нарезанный лук и тёртую морковь в масле 5 минут. Добавьте нашинкованную капусту и помешивайте, пока она не осядет.
    Добавьте томатную пасту, воду, лавровый лист и соль. Тушите под крышкой 25 минут.

roasted-vegetables:
  servings: 4
  minutes: 40
  meals: []
  tags: [mediterranean, oven, side, budget, batch]
  cover: [tray, all zucchini pepper red-onion yellow-pepper]
  ingredients: [2 zucchini, 2 bell-pepper, 1 red-onion, 2 tbsp olive-oil, 1 tsp oregano, salt]
  en: |
    Roasted zucchini and peppers
    Heat the oven to 220 °C. Cut the vegetables into large chunks.
    Toss with the oil, oregano and salt and roast in one layer for 30 minutes, until browned at the edges.
  ru: |
    Запечённые кабачки с перцем
    Разогрейте духовку до 220 °C. Нарежьте овощи крупными кусками.
    Смешайте с маслом, орегано и солью и запекайте в один слой 30 минут до румяных краёв.

garlic-green-beans:
  servings: 4
  minutes: 15
  meals: []
  tags: [side]
  cover: [plate, all green-bean sesame, bottom lemon*1]
  ingredients: [600 g green-beans, 2 clove garlic, 1.5 tbsp olive-oil, 2 tsp lemon-juice, salt]
  en: |
    Garlic green beans
    Boil the trimmed beans in salted water for 5 minutes and drain.
    Fry with the sliced garlic in the oil for 3 minutes and sprinkle with the lemon juice.
  ru: |
    Стручковая фасоль с чесноком
    Обрежьте кончики фасоли, варите её в подсоленной воде 5 минут и откиньте на дуршлаг.
    Обжаривайте в масле с пластинками чеснока 3 минуты и сбрызните лимонным соком.

steamed-broccoli:
  servings: 4
  minutes: 10
  meals: []
  tags: [side, childFriendly]
  cover: [plate, all broccoli]
  ingredients: [600 g broccoli, 1.5 tbsp olive-oil, 2 tsp lemon-juice, salt]
  en: |
    Steamed broccoli
    Cut the broccoli into florets and slice the peeled stalk. Steam for 5 minutes, until just tender.
    Toss with the oil, lemon juice and salt.
  ru: |
    Брокколи на пару
    Разберите брокколи на соцветия, стебель очистите и нарежьте. Готовьте на пару 5 минут.
    Заправьте маслом, лимонным соком и солью.

glazed-carrots:
  servings: 4
  minutes: 20
  meals: []
  tags: [side, budget, childFriendly]
  cover: [plate, all carrot]
  ingredients: [8 carrot, 20 g butter, 2 tsp honey, 120 ml water, salt]
  en: |
    Honey-glazed carrots
    Slice the carrots and simmer, covered, with the water, butter, honey and salt for 8 minutes.
    Uncover and cook over high heat for 4 minutes, shaking the pan, until the liquid turns into a glaze.
  ru: |
    Морковь в медовой глазури
    Нарежьте морковь кружками и тушите под крышкой с водой, маслом, мёдом и солью 8 минут.
    Снимите крышку и готовьте на сильном огне 4 минуты, встряхивая сковороду, пока жидкость не станет глазурью.

roasted-cauliflower:
  servings: 4
  minutes: 35
  meals: []
  tags: [oven, side, budget]
  cover: [tray, all golden-cauliflower]
  ingredients: [750 g cauliflower, 2 tbsp oil, 1 tsp cumin, 0.5 tsp turmeric, salt]
  en: |
    Golden roasted cauliflower
    Heat the oven to 220 °C. Cut the cauliflower into florets and dry them.
    Toss with the oil, spices and salt and roast for 25 minutes, turning once.
  ru: |
    Запечённая цветная капуста
    Разогрейте духовку до 220 °C. Разберите капусту на соцветия и обсушите.
    Смешайте с маслом, специями и солью и запекайте 25 минут, один раз перевернув.

buttered-peas:
  servings: 4
  minutes: 10
  meals: []
  tags: [side, budget, childFriendly]
  cover: [bowl, all pea, middle butter*1]
  ingredients: [450 g peas, 20 g butter, 5 g dill, salt]
  en: |
    Buttered peas
    Boil the peas in salted water for 3 minutes and drain.
    Toss with the butter and chopped dill.
  ru: |
    Зелёный горошек с маслом
    Варите горошек в подсоленной воде 3 минуты и слейте воду.
    Перемешайте с маслом и рубленым укропом.

cabbage-carrot-salad:
  servings: 4
  minutes: 10
  meals: []
  tags: [russian, salad, noCook, side, budget]
  cover: [bowl, all slaw]
  ingredients: [450 g cabbage, 2 carrot, 2 tbsp oil, 1 tbsp vinegar, 1 tsp sugar, salt]
  en: |
    Cabbage and carrot slaw
    Shred the cabbage finely, sprinkle with the salt and sugar and squeeze with your hands until it softens.
    Add the grated carrots, vinegar and oil and toss.
  ru: |
    Салат «Витаминный»
    Тонко нашинкуйте капусту, посыпьте солью и сахаром и помните руками до мягкости.
    Добавьте тёртую морковь, уксус и масло и перемешайте.

tomato-cucumber-salad:
  servings: 4
  minutes: 10
  meals: []
  tags: [salad, noCook, side, budget, childFriendly]
  cover: [bowl, all tomato cucumber red-onion dill]
  ingredients: [4 tomato, 3 cucumber, 0.5 red-onion, 10 g dill, 2 tbsp oil, salt]
  en: |
    Tomato and cucumber salad
    Cut the tomatoes into wedges, and slice the cucumbers and onion thinly.
    Just before serving, toss with the chopped dill, oil and salt.
  ru: |
    Салат из помидоров и огурцов
    Нарежьте помидоры дольками, огурцы кружками, а лук тонкими полукольцами.
    Перед самой подачей перемешайте с рубленым укропом, маслом и солью.

beet-garlic-salad:
  servings: 4
  minutes: 60
  meals: []
  tags: [russian, salad, side, batch]
  cover: [bowl, all grated-beet, center walnut]
  ingredients: [550 g beets, 1 clove garlic, 80 g sour-cream, 25 g walnuts, salt]
  en: |
    Beet salad with garlic and walnuts
    Boil the unpeeled beets for 45 minutes, until a knife slides in. Cool in cold water, peel and grate.
    Mix with the crushed garlic, sour cream and salt and top with the chopped walnuts.
  ru: |
    Свёкла с чесноком и орехами
    Варите свёклу в кожуре 45 минут, пока нож не станет входить легко. Остудите в холодной воде, очистите и натрите.
    Смешайте с давленым чесноком, сметаной и солью и посыпьте рублеными орехами.

radish-cucumber-salad:
  servings: 4
  minutes: 10
  meals: []
  tags: [russian, salad, noCook, side, budget]
  cover: [bowl, all cucumber radish scallion]
  ingredients: [300 g radishes, 3 cucumber, 30 g scallions, 120 g sour-cream, salt]
  en: |
    Radish and cucumber salad
    Slice the radishes and cucumbers thinly and chop the scallions.
    Just before serving, add salt and toss with the sour cream.
  ru: |
    Салат из редиса с огурцом
    Нарежьте редис и огурцы тонкими кружками, порубите зелёный лук.
    Перед самой подачей посолите и заправьте сметаной.
