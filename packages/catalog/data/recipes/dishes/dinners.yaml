beef-stroganoff:
  servings: 4
  minutes: 35
  meals: [dinner]
  tags: [russian, batch]
  cover: [plate, left buckwheat, right mushroom-sauce beef-strip mushroom]
  ingredients: [550 g beef, 300 g mushrooms, 200 g sour-cream, 2 onion, 15 g flour, 2 tsp mustard, 2 tbsp oil, 220 g buckwheat, 200 ml water, salt, pepper]
  en: |
    Beef Stroganoff with buckwheat
    Simmer the buckwheat, covered, in twice its volume of salted water for 15 minutes.
    Cut the beef across the grain into thin strips. Sear in batches in half the oil for 2 minutes and lift out.
    Fry the sliced onions and mushrooms in the remaining oil for 10 minutes. Stir in the flour, then the water, sour cream and mustard.
    Return the beef, season and simmer gently for 5 minutes. Serve with the buckwheat.
  ru: |
    Бефстроганов с гречкой
    Варите гречку под крышкой в двойном объёме подсоленной воды 15 минут.
    Нарежьте говядину тонкими полосками поперёк волокон. Частями обжарьте в половине масла по 2 минуты и выньте.
    В оставшемся масле жарьте лук и грибы 10 минут. Вмешайте муку, затем воду, сметану и горчицу.
    Верните мясо, посолите, поперчите и томите 5 минут. Подавайте с гречкой.

kotlety-with-mash:
  servings: 4
  minutes: 45
  meals: [dinner]
  tags: [russian, childFriendly, batch]
  cover: [plate, left mash, right cutlet*2, bottom pickle-slice*3]
  ingredients: [300 g ground-beef, 200 g ground-pork, 800 g potatoes, 1 onion, 2 slice bread, 250 ml milk, 1 tbsp oil, 20 g butter, 200 g pickles, salt, pepper]
  en: |
    Kotlety with mashed potatoes
    Boil the peeled potatoes in salted water for 20 minutes. Soak the bread in a third of the milk.
    Knead both meats with the bread, grated onion, salt and pepper until sticky. Shape oval patties with wet hands.
    Fry in the oil over medium heat for 4 minutes on each side, then cover and cook over low heat for 8 minutes, until cooked through.
    Mash the potatoes with the butter and the remaining hot milk. Serve with the pickles.
  ru: |
    Домашние котлеты с пюре
    Варите очищенный картофель в подсоленной воде 20 минут. Замочите хлеб в трети молока.
    Вымесите оба фарша с хлебом, тёртым луком, солью и перцем до липкости. Мокрыми руками сформуйте котлеты.
    Жарьте в масле на среднем огне по 4 минуты с каждой стороны, затем под крышкой на слабом огне 8 минут до готовности.
    Разомните картофель со сливочным маслом и оставшимся горячим молоком. Подавайте с солёными огурцами.

lazy-cabbage-rolls:
  servings: 4
  minutes: 60
  meals: [dinner]
  tags: [russian, oven, childFriendly, batch]
  cover: [plate, all red-curry cabbage-roll*3, middle sour-cream*1]
  ingredients: [500 g ground-beef, 400 g cabbage, 1 carrot, 130 g rice, 1 onion, 1 egg, 150 g sour-cream, 3 tbsp tomato-paste, 300 ml water, salt, pepper]
  en: |
    Lazy cabbage rolls
    Heat the oven to 200 °C. Boil the rice and finely chopped cabbage together for 7 minutes, drain and cool slightly.
    Mix with the beef, grated onion and carrot, egg, salt and pepper. Shape large ovals and pack them into a baking dish.
    Whisk the sour cream with the tomato paste, water and a little salt, and pour over.
    Bake for 40 minutes, basting once.
  ru: |
    Ленивые голубцы
    Разогрейте духовку до 200 °C. Варите рис с мелко нарезанной капустой 7 минут, слейте воду и немного остудите.
    Смешайте с фаршем, тёртыми луком и морковью, яйцом, солью и перцем. Сформуйте крупные котлеты и уложите в форму.
    Размешайте сметану с томатной пастой, водой и солью и залейте голубцы.
    Запекайте 40 минут, один раз полив соусом.

chicken-plov:
  servings: 4
  minutes: 60
  meals: [dinner]
  tags: [onePan, budget, childFriendly, batch]
  cover: [plate, all plov chicken carrot-strip]
  ingredients: [600 g chicken-thighs, 5 carrot, 8 clove garlic, 300 g rice, 2 onion, 4 tbsp oil, 2 tsp cumin, 600 ml water, salt]
  en: |
    Chicken plov
    Heat the oil in a heavy pot and brown large pieces of chicken for 6 minutes. Add the sliced onions and the carrots in thick matchsticks and fry for 10 minutes.
    Add the cumin, plenty of salt and a third of the water, and simmer for 8 minutes. Rinse the rice until the water runs clear.
    Spread the rice on top without stirring, push in the unpeeled garlic and pour in the remaining boiling water. Boil until the surface is dry.
    Cover and cook over the lowest heat for 18 minutes. Rest for 5 minutes, then mix.
  ru: |
    Плов с курицей
    Раскалите масло в казане и обжарьте крупные куски курицы 6 минут. Добавьте лук и морковь брусочками и жарьте 10 минут.
    Добавьте зиру, соль и треть воды и тушите 8 минут. Промойте рис до прозрачной воды.
    Разровняйте рис сверху, не перемешивая, вдавите неочищенный чеснок и влейте оставшийся кипяток. Варите, пока вода не уйдёт с поверхности.
    Накройте и томите на самом слабом огне 18 минут. Дайте постоять 5 минут и перемешайте.

stuffed-peppers:
  servings: 4
  minutes: 60
  meals: [dinner]
  tags: [russian, childFriendly, batch]
  cover: [pot, all red-curry stuffed-pepper*4, middle sour-cream*1]
  ingredients: [8 bell-pepper, 550 g ground-turkey, 2 carrot, 140 g rice, 1 onion, 400 g canned-tomatoes, 2 tbsp oil, 300 ml water, 4 tbsp sour-cream, salt, pepper]
  en: |
    Stuffed peppers
    Boil the rice for 7 minutes and drain. Soften the chopped onion and grated carrots in the oil for 5 minutes.
    Mix the turkey with the rice, half the vegetables, salt and pepper. Cut the tops off the peppers, remove the seeds and fill loosely.
    Stand them in a pot. Add the remaining vegetables, tomatoes, water and salt, cover and simmer for 40 minutes.
    Serve with the sauce and sour cream.
  ru: |
    Фаршированные перцы
    Варите рис 7 минут и слейте воду. Обжарьте лук и тёртую морковь в масле 5 минут.
    Смешайте фарш с рисом, половиной зажарки, солью и перцем. Срежьте у перцев верхушки, удалите семена и неплотно наполните.
    Поставьте в кастрюлю. Добавьте оставшуюся зажарку, томаты, воду и соль и тушите под крышкой 40 минут.
    Подавайте с соусом и сметаной.

pork-zharkoye:
  servings: 4
  minutes: 60
  meals: [dinner]
  tags: [russian, onePan, budget, childFriendly, batch]
  cover: [pot, all gravy pork potato carrot]
  ingredients: [600 g pork-shoulder, 900 g potatoes, 2 carrot, 2 onion, 3 clove garlic, 1 tbsp tomato-paste, 1 tbsp oil, 2 bay-leaf, 500 ml water, salt, pepper]
  en: |
    Pork and potato zharkoye
    Cut the pork into 3 cm pieces and brown it in the oil in a heavy pot for 7 minutes. Add the chopped onions and carrots and fry for 5 minutes.
    Stir in the tomato paste, water, bay leaves, salt and pepper. Cover and simmer for 15 minutes.
    Add the potatoes in large chunks and simmer for 25 minutes, until everything is tender. Stir in the crushed garlic.
  ru: |
    Жаркое из свинины с картофелем
    Нарежьте свинину кусками по 3 см и обжарьте в масле в казане 7 минут. Добавьте лук и морковь и жарьте 5 минут.
    Добавьте томатную пасту, воду, лавровый лист, соль и перец. Тушите под крышкой 15 минут.
    Положите крупно нарезанный картофель и тушите 25 минут до мягкости. Вмешайте давленый чеснок.

merchant-buckwheat:
  servings: 4
  minutes: 35
  meals: [dinner]
  tags: [russian, onePan, budget, childFriendly, batch]
  cover: [pan, all buckwheat chicken diced-carrot dill]
  ingredients: [550 g chicken-thighs, 2 carrot, 1 onion, 280 g buckwheat, 2 clove garlic, 2 tbsp tomato-paste, 2 tbsp oil, 600 ml water, 10 g dill, salt, pepper]
  en: |
    Merchant-style buckwheat with chicken
    Brown bite-size pieces of chicken in the oil in a deep pan for 6 minutes. Add the chopped onion and grated carrots and fry for 5 minutes.
    Stir in the tomato paste, chopped garlic and rinsed buckwheat. Add the hot water and season.
    Cover and cook over low heat for 18 minutes, until the water is absorbed. Sprinkle with dill.
  ru: |
    Гречка по-купечески с курицей
    Обжарьте кусочки курицы в масле в глубокой сковороде 6 минут. Добавьте лук и тёртую морковь и жарьте 5 минут.
    Вмешайте томатную пасту, чеснок и промытую гречку. Влейте горячую воду, посолите и поперчите.
    Томите под крышкой 18 минут, пока вода не впитается. Посыпьте укропом.

tefteli:
  servings: 4
  minutes: 50
  meals: [dinner]
  tags: [russian, childFriendly, batch]
  cover: [plate, left mash, right tomato-sauce meatball*4 parsley]
  ingredients: [500 g ground-beef, 10 g parsley, 1 carrot, 80 g rice, 2 onion, 400 g canned-tomatoes, 1 tbsp oil, 250 ml water, 700 g potatoes, salt, pepper]
  en: |
    Tefteli in tomato sauce
    Boil the rice for 7 minutes and drain. Mix with the beef, half the onion, grated, and salt and pepper. Roll into balls the size of an egg.
    Soften the remaining onion and the grated carrot in the oil for 5 minutes. Add the tomatoes, water and salt.
    Lower in the meatballs, cover and simmer for 28 minutes. Meanwhile, boil the potatoes for 20 minutes.
    Serve together, sprinkled with parsley.
  ru: |
    Тефтели в томатном соусе
    Варите рис 7 минут и слейте воду. Смешайте с фаршем, половиной тёртого лука, солью и перцем. Скатайте шарики размером с яйцо.
    Обжарьте оставшийся лук и тёртую морковь в масле 5 минут. Добавьте томаты, воду и соль.
    Опустите тефтели в соус и тушите под крышкой 28 минут. Тем временем варите картофель 20 минут.
    Подавайте вместе, посыпав петрушкой.

braised-cabbage-with-sausage:
  servings: 4
  minutes: 45
  meals: [dinner]
  tags: [russian, onePan, budget, batch]
  cover: [pan, all braised-cabbage sausage potato]
  ingredients: [900 g cabbage, 350 g sausage, 2 carrot, 500 g potatoes, 1 onion, 2 tbsp tomato-paste, 1 tbsp oil, 200 ml water, 1 bay-leaf, salt, pepper]
  en: |
    Braised cabbage with sausage
    Brown the sliced sausage in the oil in a large pot for 4 minutes. Add the chopped onion and grated carrots and fry for 4 minutes more.
    Add the shredded cabbage, cubed potatoes, water and bay leaf. Cover and braise for 22 minutes, stirring now and then.
    Stir in the tomato paste, season and cook uncovered for 7 minutes.
  ru: |
    Тушёная капуста с колбасками
    Обжарьте кружочки колбасы в масле в большой кастрюле 4 минуты. Добавьте лук и тёртую морковь и жарьте ещё 4 минуты.
    Добавьте нашинкованную капусту, кубики картофеля, воду и лавровый лист. Тушите под крышкой 22 минуты, иногда помешивая.
    Вмешайте томатную пасту, посолите, поперчите и готовьте без крышки 7 минут.

french-style-pork:
  servings: 4
  minutes: 60
  meals: [dinner]
  tags: [russian, oven]
  cover: [plate, left potato-wedge, right gratin-fillet*1, bottom tomato*1]
  ingredients: [550 g pork-tenderloin, 2 tomato, 120 g cheese, 750 g potatoes, 2 onion, 120 g sour-cream, 1 tbsp oil, salt, pepper]
  en: |
    Pork and potato bake with cheese
    Heat the oven to 200 °C. Slice the potatoes 3 mm thick, toss with the oil and salt, and spread in a baking dish.
    Slice the pork, pound it thin, season and lay it on top. Cover with onion rings, tomato slices and the sour cream.
    Cover with foil and bake for 30 minutes. Uncover, add the grated cheese and bake for 15 minutes, until the potatoes are tender.
  ru: |
    Мясо по-французски с картофелем
    Разогрейте духовку до 200 °C. Нарежьте картофель кружками по 3 мм, смешайте с маслом и солью и разложите в форме.
    Нарежьте и отбейте свинину, посолите, поперчите и выложите сверху. Накройте кольцами лука, помидорами и сметаной.
    Запекайте под фольгой 30 минут. Снимите фольгу, посыпьте тёртым сыром и запекайте 15 минут до мягкости картофеля.

fried-potatoes-with-mushrooms:
  servings: 2
  minutes: 35
  meals: [dinner]
  tags: [russian, onePan, budget]
  cover: [pan, all potato-slice mushroom fried-potato dill]
  ingredients: [700 g potatoes, 350 g mushrooms, 1 onion, 3 tbsp oil, 10 g dill, 150 g sauerkraut, salt, pepper]
  en: |
    Fried potatoes with mushrooms
    Fry the sliced mushrooms and onion in a third of the oil over high heat for 8 minutes, and lift out.
    Cut the potatoes into batons, rinse and dry them. Fry in the remaining oil over medium heat for 18 minutes, turning only when a crust has formed.
    Return the mushrooms, season and heat for 2 minutes. Serve with the dill and sauerkraut.
  ru: |
    Жареная картошка с грибами
    Обжарьте грибы с луком в трети масла на сильном огне 8 минут и выньте.
    Нарежьте картофель брусочками, промойте и обсушите. Жарьте в оставшемся масле на среднем огне 18 минут, переворачивая, только когда появится корочка.
    Верните грибы, посолите, поперчите и прогрейте 2 минуты. Подавайте с укропом и квашеной капустой.

potato-vareniki:
  servings: 4
  minutes: 60
  meals: [dinner]
  tags: [russian, budget, childFriendly]
  cover: [plate, all varenik*6, middle sour-cream*1, top fried-onion]
  ingredients: [320 g flour, 170 ml water, 600 g potatoes, 2 onion, 3 tbsp oil, 6 tbsp sour-cream, salt, pepper]
  en: |
    Vareniki with potato and onion
    Knead the flour, warm water, a third of the oil and a pinch of salt into a smooth dough. Cover and rest it for 20 minutes.
    Meanwhile, boil the cubed potatoes for 15 minutes and fry the chopped onions in the remaining oil until golden. Mash the potatoes with half the onions and season.
    Roll the dough 2 mm thick and cut out 7 cm rounds. Fill each with a teaspoon of potato and pinch the edges firmly.
    Boil in salted water for 3 minutes after they float. Serve with the remaining onions and the sour cream.
  ru: |
    Вареники с картошкой и луком
    Замесите гладкое тесто из муки, тёплой воды, трети масла и щепотки соли. Накройте и оставьте на 20 минут.
    Тем временем варите кубики картофеля 15 минут и обжарьте лук в оставшемся масле до золотистости. Разомните картофель с половиной лука, посолите и поперчите.
    Раскатайте тесто толщиной 2 мм и вырежьте круги по 7 см. Положите на каждый чайную ложку начинки и плотно защипните.
    Варите в подсоленной воде 3 минуты после всплытия. Подавайте с оставшимся луком и сметаной.

chakhokhbili:
  servings: 4
  minutes: 45
  meals: [dinner]
  tags: [georgian, batch]
  cover: [pan, all tomato-sauce chicken yellow-pepper parsley]
  ingredients: [750 g chicken-thighs, 30 g cilantro, 1 bell-pepper, 600 g canned-tomatoes, 3 onion, 4 clove garlic, 1.5 tbsp oil, 2 tsp coriander, 0.5 tsp chili, 200 g rice, salt]
  en: |
    Chakhokhbili with rice
    Brown large pieces of chicken in the oil for 8 minutes. Add the sliced onions and pepper and cook for 7 minutes.
    Add the tomatoes, coriander, chili and salt. Cover and simmer for 22 minutes. Meanwhile, boil the rice for 12 minutes and drain.
    Stir in the crushed garlic and chopped cilantro, and serve with the rice.
  ru: |
    Чахохбили с рисом
    Обжарьте крупные куски курицы в масле 8 минут. Добавьте лук и перец и готовьте 7 минут.
    Добавьте томаты, кориандр, чили и соль. Тушите под крышкой 22 минуты. Тем временем варите рис 12 минут и слейте воду.
    Вмешайте давленый чеснок и рубленую кинзу и подавайте с рисом.

sheet-pan-chicken:
  servings: 4
  minutes: 50
  meals: [dinner]
  tags: [oven, onePan, childFriendly]
  cover: [tray, all potato-wedge carrot red-onion, center chicken-fillet*2]
  ingredients: [750 g chicken-thighs, 900 g potatoes, 3 carrot, 2 red-onion, 4 clove garlic, 3 tbsp olive-oil, 2 tsp paprika, 1 tsp thyme, salt, pepper]
  en: |
    Sheet-pan chicken and potatoes
    Heat the oven to 210 °C. Cut the potatoes, carrots and onions into wedges.
    Mix the oil with the crushed garlic, paprika, thyme, salt and pepper, and rub it over the chicken and vegetables.
    Spread on a large tray and roast for 40 minutes, turning the vegetables once, until the chicken reaches 74 °C inside.
  ru: |
    Курица с картофелем в духовке
    Разогрейте духовку до 210 °C. Нарежьте картофель, морковь и лук дольками.
    Смешайте масло с давленым чесноком, паприкой, тимьяном, солью и перцем и натрите курицу и овощи.
    Разложите на противне и запекайте 40 минут, один раз перевернув овощи, пока курица не прогреется внутри до 74 °C.

coconut-chicken-curry:
  servings: 4
  minutes: 35
  meals: [dinner]
  tags: [indian, batch]
  cover: [plate, left rice, right curry chicken pepper parsley]
  ingredients: [600 g chicken-breast, 300 ml coconut-milk, 1 bell-pepper, 240 g rice, 200 g canned-tomatoes, 1 onion, 15 g ginger, 1 tbsp curry, 1 tbsp oil, 10 g cilantro, salt]
  en: |
    Coconut chicken curry
    Soften the chopped onion in the oil for 5 minutes. Add the grated ginger and curry powder, then the cubed chicken, and fry for 4 minutes.
    Add the sliced pepper, tomatoes, coconut milk and salt, and simmer for 15 minutes.
    Meanwhile, boil the rice for 12 minutes and drain. Serve the curry over it with cilantro.
  ru: |
    Карри с курицей на кокосовом молоке
    Обжарьте лук в масле 5 минут. Добавьте тёртый имбирь и карри, затем кубики курицы и жарьте 4 минуты.
    Добавьте перец, томаты, кокосовое молоко и соль и тушите 15 минут.
    Тем временем варите рис 12 минут и слейте воду. Подавайте карри с рисом и кинзой.

spaghetti-bolognese:
  servings: 4
  minutes: 50
  meals: [dinner]
  tags: [italian, pasta, childFriendly, batch]
  cover: [plate, all spaghetti, center ragu parmesan]
  ingredients: [300 g spaghetti, 420 g ground-beef, 600 g canned-tomatoes, 1 carrot, 1 onion, 1 stalk celery, 2 clove garlic, 1 tbsp olive-oil, 1 tsp oregano, 40 g parmesan, salt, pepper]
  en: |
    Spaghetti Bolognese
    Finely chop the onion, carrot, celery and garlic and soften them in the oil for 7 minutes.
    Add the beef and brown it for 6 minutes. Add the tomatoes and oregano, season, and simmer half covered for 28 minutes.
    Boil the spaghetti in salted water for 9 minutes. Toss with the sauce and serve with the grated Parmesan.
  ru: |
    Спагетти болоньезе
    Мелко нарежьте лук, морковь, сельдерей и чеснок и потомите в масле 7 минут.
    Добавьте фарш и обжарьте 6 минут. Добавьте томаты, орегано, соль и перец и тушите под приоткрытой крышкой 28 минут.
    Варите спагетти в подсоленной воде 9 минут. Смешайте с соусом и подавайте с тёртым пармезаном.

chili-con-carne:
  servings: 4
  minutes: 45
  meals: [dinner]
  tags: [mexican, makeAhead, batch]
  cover: [bowl, all ragu kidney-bean pepper, top rice]
  ingredients: [420 g ground-beef, 400 g kidney-beans, 600 g canned-tomatoes, 1 bell-pepper, 1 onion, 3 clove garlic, 2 tsp cumin, 2 tsp paprika, 0.5 tsp chili, 2 tsp oil, 180 g rice, salt]
  en: |
    Chili con carne
    Soften the diced onion and pepper in the oil for 5 minutes. Add the beef and brown it for 6 minutes.
    Stir in the chopped garlic and spices, then the tomatoes, beans and salt. Simmer half covered for 25 minutes.
    Meanwhile, boil the rice for 12 minutes, drain and serve with the chili.
  ru: |
    Чили кон карне
    Обжарьте кубики лука и перца в масле 5 минут. Добавьте фарш и жарьте 6 минут.
    Вмешайте чеснок и специи, затем томаты, фасоль и соль. Тушите под приоткрытой крышкой 25 минут.
    Тем временем варите рис 12 минут, слейте воду и подавайте с чили.

cottage-pie:
  servings: 4
  minutes: 60
  meals: [dinner]
  tags: [oven, makeAhead, childFriendly, batch]
  cover: [dish, all browned-mash, right mince pea diced-carrot]
  ingredients: [900 g potatoes, 150 g peas, 2 carrot, 480 g ground-beef, 1 onion, 2 tbsp tomato-paste, 1 tsp thyme, 200 ml water, 120 ml milk, 30 g butter, salt, pepper]
  en: |
    Cottage pie
    Heat the oven to 210 °C. Boil the cubed potatoes for 15 minutes and mash them with the milk, butter and salt.
    Meanwhile, brown the beef in a dry pan with the diced onion and carrots for 10 minutes. Add the tomato paste, thyme, water and peas, season and simmer for 10 minutes more.
    Spread in a baking dish, cover with the mash and rough it up with a fork. Bake for 25 minutes, until golden.
  ru: |
    Картофельная запеканка с фаршем
    Разогрейте духовку до 210 °C. Варите кубики картофеля 15 минут и разомните с молоком, маслом и солью.
    Тем временем обжарьте фарш с луком и морковью на сухой сковороде 10 минут. Добавьте томатную пасту, тимьян, воду, горошек, соль и перец и тушите ещё 10 минут.
    Выложите в форму, накройте пюре и проведите по нему вилкой. Запекайте 25 минут до румяности.

turkey-burgers:
  servings: 4
  minutes: 25
  meals: [dinner]
  tags: [sandwich, childFriendly]
  cover: [board, all burger*1]
  ingredients: [550 g ground-turkey, 2 tomato, 80 g cheese, 4 bun, 1 red-onion, 60 g lettuce, 80 g pickles, 2 tbsp mayonnaise, 2 tsp mustard, 1 tbsp oil, salt, pepper]
  en: |
    Turkey cheeseburgers
    Grate half the onion and mix it with the turkey, salt and pepper. Shape patties a little wider than the buns.
    Fry in the oil over medium heat for 5 minutes on each side, until they reach 74 °C inside. Top with the cheese and cover for 1 minute.
    Toast the buns, spread with the mayonnaise and mustard, and fill with the lettuce, patties, tomatoes, pickles and remaining onion.
  ru: |
    Чизбургеры с индейкой
    Натрите половину лука и смешайте с фаршем, солью и перцем. Сформуйте котлеты чуть шире булочек.
    Жарьте в масле на среднем огне по 5 минут с каждой стороны, до 74 °C внутри. Положите сыр и накройте на 1 минуту.
    Подрумяньте булочки, смажьте майонезом и горчицей и соберите бургеры с салатом, котлетами, помидорами, огурцами и оставшимся луком.

steak-with-potatoes:
  servings: 2
  minutes: 40
  meals: [dinner]
  tags: [oven]
  cover: [plate, left potato-wedge, bottom green-bean, right steak*1]
  ingredients: [360 g beef, 450 g potatoes, 200 g green-beans, 1.5 tbsp olive-oil, 2 clove garlic, 0.5 tsp thyme, salt, pepper]
  en: |
    Steak with potato wedges
    Heat the oven to 220 °C. Toss potato wedges with two thirds of the oil, the thyme and salt, and roast for 30 minutes.
    Cut the beef into steaks 2 cm thick, dry and season them. Sear in the remaining oil over high heat for 3 minutes on each side, then rest for 5 minutes.
    Meanwhile, cook the green beans and sliced garlic in the same pan with a splash of water until tender. Slice the steak across the grain and serve.
  ru: |
    Стейк с картофельными дольками
    Разогрейте духовку до 220 °C. Смешайте дольки картофеля с двумя третями масла, тимьяном и солью и запекайте 30 минут.
    Нарежьте говядину стейками по 2 см, обсушите, посолите и поперчите. Жарьте в оставшемся масле на сильном огне по 3 минуты с каждой стороны и дайте отдохнуть 5 минут.
    Тем временем в той же сковороде потушите фасоль с чесноком и парой ложек воды. Нарежьте стейк поперёк волокон и подавайте.

lamb-kofta:
  servings: 4
  minutes: 35
  meals: [dinner]
  tags: [middleEastern]
  cover: [plate, left bulgur parsley, right kofta*3, top tomato*1, bottom cucumber*2]
  ingredients: [480 g ground-lamb, 3 tomato, 1 cucumber, 220 g bulgur, 1 onion, 20 g parsley, 2 tsp cumin, 1 tsp coriander, 160 g yogurt, 460 ml water, salt, pepper]
  en: |
    Lamb kofta with bulgur
    Simmer the bulgur in the salted water, covered, for 12 minutes.
    Knead the lamb with the grated, squeezed onion, chopped parsley, spices, salt and pepper until sticky. Shape short sausages.
    Fry in a dry pan over medium-high heat for 12 minutes, turning, until cooked through.
    Serve with the bulgur, chopped tomatoes and cucumber, and the yogurt.
  ru: |
    Люля из баранины с булгуром
    Варите булгур в подсоленной воде под крышкой 12 минут.
    Вымесите фарш с тёртым отжатым луком, петрушкой, специями, солью и перцем до липкости. Сформуйте короткие колбаски.
    Жарьте на сухой сковороде на огне выше среднего 12 минут, переворачивая, до готовности.
    Подавайте с булгуром, помидорами, огурцом и йогуртом.

baked-salmon:
  servings: 2
  minutes: 40
  meals: [dinner]
  tags: [oven, onePan, childFriendly]
  cover: [plate, left broccoli new-potato, right salmon-fillet*1, bottom lemon*1]
  ingredients: [280 g salmon, 250 g broccoli, 2 tbsp lemon-juice, 400 g potatoes, 1 tbsp olive-oil, 5 g dill, salt, pepper]
  en: |
    Baked salmon with potatoes and broccoli
    Heat the oven to 200 °C. Toss 2 cm cubes of potato with half the oil and salt, and roast for 20 minutes.
    Add the salmon and broccoli florets to the tray. Drizzle with the remaining oil, season and bake for 13 minutes, until the fish flakes.
    Finish with the lemon juice and dill.
  ru: |
    Запечённый лосось с картофелем и брокколи
    Разогрейте духовку до 200 °C. Смешайте кубики картофеля по 2 см с половиной масла и солью и запекайте 20 минут.
    Добавьте на противень лосось и брокколи. Полейте оставшимся маслом, посолите, поперчите и запекайте 13 минут.
    Сбрызните лимонным соком и посыпьте укропом.

cod-under-marinade:
  servings: 4
  minutes: 45
  meals: [dinner]
  tags: [russian, batch]
  cover: [plate, left new-potato*4, right white-fillet*1 carrot-strip]
  ingredients: [700 g cod, 5 carrot, 2 onion, 3 tbsp tomato-paste, 4 tbsp oil, 1 tbsp vinegar, 2 tsp sugar, 2 bay-leaf, 250 ml water, 850 g potatoes, salt, pepper]
  en: |
    Cod under a carrot marinade
    Soften the sliced onions and grated carrots in the oil for 10 minutes. Add the tomato paste, vinegar, sugar, bay leaves, water and salt, and stew for 10 minutes more.
    Meanwhile, boil the potatoes in salted water for 20 minutes.
    Season the cod and bury it in the vegetables. Cover and simmer for 12 minutes. Serve warm or cold, with the potatoes.
  ru: |
    Треска под маринадом
    Потомите лук и тёртую морковь в масле 10 минут. Добавьте томатную пасту, уксус, сахар, лавровый лист, воду и соль и тушите ещё 10 минут.
    Тем временем варите картофель в подсоленной воде 20 минут.
    Посолите и поперчите треску и укройте её овощами. Тушите под крышкой 12 минут. Подавайте тёплой или холодной, с картофелем.

baked-mackerel:
  servings: 2
  minutes: 30
  meals: [dinner]
  tags: [oven, budget]
  cover: [tray, all mackerel*2, top lemon-slice*1, bottom tomato*1]
  ingredients: [300 g mackerel, 2 tbsp lemon-juice, 2 tomato, 1 onion, 2 tsp mustard, 110 g rice, salt, pepper]
  en: |
    Mustard-baked mackerel with rice
    Heat the oven to 200 °C. Spread thinly sliced onion and tomatoes in a baking dish.
    Lay the mackerel on top, skin side down. Brush with the mustard and lemon juice, season and bake for 18 minutes.
    Meanwhile, boil the rice for 12 minutes and drain. Serve with the fish and its juices.
  ru: |
    Скумбрия в горчице с рисом
    Разогрейте духовку до 200 °C. Разложите в форме тонко нарезанные лук и помидоры.
    Сверху положите скумбрию кожей вниз. Смажьте горчицей с лимонным соком, посолите, поперчите и запекайте 18 минут.
    Тем временем варите рис 12 минут и слейте воду. Подавайте с рыбой и соком из формы.

shrimp-paella:
  servings: 4
  minutes: 40
  meals: [dinner]
  tags: [mediterranean, onePan]
  cover: [pan, all yellow-rice shrimp pea pepper, top lemon*1]
  ingredients: [500 g shrimp, 1 bell-pepper, 2 tbsp lemon-juice, 300 g rice, 150 g peas, 2 tomato, 1 onion, 3 clove garlic, 3 tbsp olive-oil, 2 tsp paprika, 0.5 tsp turmeric, 800 ml water, salt]
  en: |
    Shrimp paella
    Fry the diced onion and pepper in the oil in a wide pan for 6 minutes. Add the chopped garlic, grated tomatoes and spices and cook for 3 minutes.
    Stir in the rice, hot water and salt. Simmer without stirring for 14 minutes.
    Press in the shrimp and peas, cover and cook for 6 minutes. Rest for 5 minutes and sprinkle with the lemon juice.
  ru: |
    Паэлья с креветками
    Обжарьте лук и перец в масле в широкой сковороде 6 минут. Добавьте чеснок, тёртые помидоры и специи и готовьте 3 минуты.
    Добавьте рис, горячую воду и соль. Варите, не перемешивая, 14 минут.
    Вдавите в рис креветки и горошек и готовьте под крышкой 6 минут. Дайте постоять 5 минут и сбрызните лимонным соком.

mushroom-risotto:
  servings: 4
  minutes: 40
  meals: [dinner]
  tags: [italian]
  cover: [plate, all oatmeal mushroom parmesan parsley]
  ingredients: [320 g risotto-rice, 450 g mushrooms, 70 g parmesan, 10 g parsley, 1 onion, 2 clove garlic, 2 tbsp olive-oil, 35 g butter, 1.2 l water, salt, pepper]
  en: |
    Mushroom risotto
    Fry the sliced mushrooms in the oil over high heat for 8 minutes. Add the finely chopped onion and garlic and cook for 4 minutes.
    Stir in the rice. Add the hot salted water a ladle at a time, stirring often, for 18 minutes, until the rice is creamy with a slight bite.
    Off the heat, beat in the butter and grated Parmesan. Cover for 2 minutes, then add the parsley and pepper.
  ru: |
    Ризотто с грибами
    Обжарьте грибы в оливковом масле на сильном огне 8 минут. Добавьте мелко нарезанные лук и чеснок и готовьте 4 минуты.
    Всыпьте рис. Подливайте по половнику горячую подсоленную воду и помешивайте 18 минут, пока рис не станет кремовым, но чуть упругим внутри.
    Снимите с огня, вмешайте сливочное масло и тёртый пармезан. Накройте на 2 минуты, затем добавьте петрушку и перец.

ratatouille:
  servings: 4
  minutes: 50
  meals: [dinner]
  tags: [mediterranean, makeAhead, batch]
  cover: [pot, all tomato-sauce zucchini eggplant-slice tomato yellow-pepper]
  ingredients: [1 eggplant, 2 zucchini, 2 bell-pepper, 480 g chickpeas, 400 g canned-tomatoes, 1 onion, 3 clove garlic, 4 tbsp olive-oil, 1 tsp thyme, 180 g quinoa, salt]
  en: |
    Ratatouille with chickpeas and quinoa
    Cut the vegetables into 2 cm cubes. Brown the eggplant and zucchini in two thirds of the oil for 8 minutes and lift out.
    Soften the onion, peppers and garlic in the remaining oil for 6 minutes. Add the tomatoes, thyme, chickpeas, browned vegetables and salt. Cover and simmer for 25 minutes.
    Meanwhile, boil the rinsed quinoa for 13 minutes, drain and serve with the stew.
  ru: |
    Рататуй с нутом и киноа
    Нарежьте овощи кубиками по 2 см. Обжарьте баклажан и кабачки в двух третях масла 8 минут и выньте.
    В оставшемся масле обжарьте лук, перец и чеснок 6 минут. Добавьте томаты, тимьян, нут, обжаренные овощи и соль. Тушите под крышкой 25 минут.
    Тем временем варите промытую киноа 13 минут, слейте воду и подавайте с рататуем.

cauliflower-mac-and-cheese:
  servings: 4
  minutes: 40
  meals: [dinner]
  tags: [pasta, oven, budget, childFriendly, batch]
  cover: [dish, all cheese-penne cauliflower]
  ingredients: [260 g pasta, 170 g cheese, 450 g cauliflower, 500 ml milk, 30 g butter, 30 g flour, 1 tsp mustard, salt, pepper]
  en: |
    Macaroni and cheese with cauliflower
    Heat the oven to 200 °C. Boil the pasta in salted water for 4 minutes, add the cauliflower florets for 4 minutes more, and drain.
    Melt the butter, stir in the flour and gradually whisk in the milk. Simmer for 3 minutes, then add the mustard and two thirds of the grated cheese. Season.
    Mix everything in a baking dish, top with the remaining cheese and bake for 18 minutes.
  ru: |
    Макароны с сыром и цветной капустой
    Разогрейте духовку до 200 °C. Варите макароны в подсоленной воде 4 минуты, добавьте соцветия капусты ещё на 4 минуты и слейте воду.
    Растопите масло, вмешайте муку и постепенно влейте молоко, работая венчиком. Варите 3 минуты, добавьте горчицу, две трети тёртого сыра, соль и перец.
    Смешайте всё в форме, посыпьте оставшимся сыром и запекайте 18 минут.

margherita-pizza:
  servings: 2
  minutes: 35
  meals: [dinner]
  tags: [italian, oven, childFriendly]
  cover: [board, all pizza*1 cuts*1, center mozzarella basil]
  ingredients: [170 g flour, 160 g yogurt, 1.5 tsp baking-powder, 150 g canned-tomatoes, 125 g mozzarella, 5 g basil, 2 tsp olive-oil, 0.5 tsp oregano, salt]
  en: |
    Margherita pizza on quick dough
    Heat the oven to 240 °C with a tray inside. Knead the flour, yogurt, baking powder and a pinch of salt until smooth, and rest the dough for 10 minutes.
    Roll it thinly on baking paper. Spread with the crushed, drained tomatoes, and add the oregano, salt and torn mozzarella.
    Slide onto the hot tray and bake for 11 minutes. Finish with the basil and oil.
  ru: |
    Пицца «Маргарита» на быстром тесте
    Разогрейте духовку с противнем до 240 °C. Замесите гладкое тесто из муки, йогурта, разрыхлителя и щепотки соли и оставьте на 10 минут.
    Тонко раскатайте на пергаменте. Смажьте размятыми томатами без сока, добавьте орегано, соль и кусочки моцареллы.
    Перенесите на горячий противень и выпекайте 11 минут. Добавьте базилик и полейте маслом.
