chickpea-spinach-curry:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [indian, budget, batch]
  cover: [plate, left rice, right red-curry chickpea spinach]
  ingredients: [300 g chickpeas, 100 g spinach, 300 g canned-tomatoes, 120 g rice, 1 onion, 2 clove garlic, 1.5 tbsp oil, 1 tsp cumin, 1 tsp coriander, 0.5 tsp turmeric, salt]
  en: |
    Chickpea and spinach curry
    Boil the rinsed rice in plenty of salted water for 12 minutes and drain.
    Meanwhile, fry the chopped onion in the oil for 4 minutes. Add the chopped garlic and spices and stir for 30 seconds.
    Add the tomatoes and chickpeas and simmer for 8 minutes. Stir in the spinach, salt, and serve over the rice.
  ru: |
    Карри из нута со шпинатом
    Варите промытый рис в большом количестве подсоленной воды 12 минут и слейте воду.
    Тем временем обжарьте лук в масле 4 минуты. Добавьте рубленый чеснок и специи и помешивайте 30 секунд.
    Добавьте томаты и нут и тушите 8 минут. Вмешайте шпинат, посолите и подавайте с рисом.

red-lentil-dal:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [indian, budget, batch]
  cover: [bowl, all dal diced-tomato parsley, left rice]
  ingredients: [140 g red-lentils, 100 g rice, 2 tomato, 10 g ginger, 10 g cilantro, 2 clove garlic, 1.5 tbsp oil, 1 tsp cumin, 0.5 tsp turmeric, 500 ml water, salt]
  en: |
    Red lentil dal with rice
    Simmer the rinsed lentils in the hot water with the turmeric for 14 minutes, until they fall apart. In another pot, boil the rice for 12 minutes and drain.
    Meanwhile, fry the chopped garlic, ginger and cumin in the oil for 1 minute. Add the diced tomatoes and cook for 4 minutes.
    Stir this into the lentils, salt, and serve over the rice with cilantro.
  ru: |
    Дал из красной чечевицы с рисом
    Варите промытую чечевицу в горячей воде с куркумой 14 минут, пока она не разварится. Отдельно варите рис 12 минут и слейте воду.
    Тем временем обжарьте в масле рубленые чеснок и имбирь с зирой 1 минуту. Добавьте кубики помидоров и готовьте 4 минуты.
    Вмешайте в чечевицу, посолите и подавайте с рисом и кинзой.

mushroom-buckwheat:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [russian, budget, batch]
  cover: [plate, all buckwheat mushroom diced-carrot dill]
  ingredients: [180 g buckwheat, 350 g mushrooms, 1 onion, 10 g dill, 1 carrot, 2 tbsp oil, 380 ml water, salt, pepper]
  en: |
    Buckwheat with mushrooms and onion
    Pour the boiling water over the rinsed buckwheat, salt, cover and simmer for 15 minutes.
    Meanwhile, fry the sliced mushrooms in the oil over high heat for 6 minutes. Add the chopped onion and grated carrot and fry for 5 minutes more.
    Fold into the buckwheat and add the dill and pepper.
  ru: |
    Гречка с грибами и луком
    Залейте промытую гречку кипятком, посолите и варите под крышкой 15 минут.
    Тем временем обжарьте нарезанные грибы в масле на сильном огне 6 минут. Добавьте лук и тёртую морковь и жарьте ещё 5 минут.
    Смешайте с гречкой, добавьте укроп и перец.

bean-chili:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [mexican, onePan, batch]
  cover: [bowl, all tomato-sauce kidney-bean corn, middle avocado*2]
  ingredients: [400 g kidney-beans, 150 g corn, 1 avocado, 400 g canned-tomatoes, 1 bell-pepper, 1 onion, 1 tbsp olive-oil, 2 tsp paprika, 1 tsp cumin, 0.25 tsp chili, salt]
  en: |
    Quick bean and corn chili
    Fry the diced onion and pepper in the oil for 4 minutes. Stir in the spices.
    Add the tomatoes, beans and corn, and simmer briskly for 10 minutes, until thick.
    Salt and serve topped with the diced avocado.
  ru: |
    Быстрое чили с фасолью и кукурузой
    Обжарьте кубики лука и перца в масле 4 минуты. Вмешайте специи.
    Добавьте томаты, фасоль и кукурузу и тушите на среднем огне 10 минут до густоты.
    Посолите и подавайте с кубиками авокадо.

mushroom-bean-tacos:
  servings: 2
  minutes: 15
  meals: [dinner]
  tags: [mexican]
  cover: [board, all mushroom-taco*3]
  ingredients: [6 corn-tortilla, 300 g kidney-beans, 200 g mushrooms, 1 avocado, 120 g cabbage, 1 tbsp oil, 2 tbsp lime-juice, 1 tsp paprika, 1 tsp cumin, salt]
  en: |
    Mushroom and bean tacos
    Fry the chopped mushrooms in the oil over high heat for 5 minutes. Add the beans, spices and salt, and heat for 3 minutes.
    Shred the cabbage and rub it with the lime juice and salt.
    Warm the tortillas in a dry pan and fill them with the beans, cabbage and sliced avocado.
  ru: |
    Тако с грибами и фасолью
    Обжарьте нарезанные грибы в масле на сильном огне 5 минут. Добавьте фасоль, специи и соль и прогрейте 3 минуты.
    Нашинкуйте капусту и помните с соком лайма и солью.
    Подогрейте тортильи на сухой сковороде и наполните фасолью, капустой и ломтиками авокадо.

green-quinoa:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [onePan]
  cover: [bowl, all quinoa broccoli pea seeds]
  ingredients: [140 g quinoa, 250 g broccoli, 150 g peas, 2 tbsp lemon-juice, 30 g pumpkin-seeds, 2 clove garlic, 1.5 tbsp olive-oil, 350 ml water, salt]
  en: |
    Lemon quinoa with broccoli and peas
    Fry the sliced garlic in the oil for 30 seconds. Add the rinsed quinoa, boiling water and salt, cover and simmer for 9 minutes.
    Lay small broccoli florets and the peas on top, cover and cook for 6 minutes more.
    Fluff with the lemon juice and sprinkle with the seeds.
  ru: |
    Киноа с брокколи, горошком и лимоном
    Обжарьте ломтики чеснока в масле 30 секунд. Добавьте промытую киноа, кипяток и соль и варите под крышкой 9 минут.
    Выложите сверху мелкие соцветия брокколи и горошек, накройте и готовьте ещё 6 минут.
    Перемешайте с лимонным соком и посыпьте семечками.

ginger-rice-noodles:
  servings: 2
  minutes: 15
  meals: [dinner]
  tags: [asian, budget]
  cover: [bowl, all rice-noodles broccoli pepper carrot]
  ingredients: [160 g rice-noodles, 200 g broccoli, 1 bell-pepper, 1 carrot, 150 g peas, 15 g ginger, 2 clove garlic, 2 tbsp oil, 2 tbsp lime-juice, 1 tsp sugar, 0.25 tsp chili, salt]
  en: |
    Ginger and lime vegetable noodles
    Cover the noodles with boiling water for 5 minutes, then drain.
    Cut the vegetables small. Stir-fry the broccoli, pepper and carrot in the oil over high heat for 4 minutes. Add the peas, grated ginger, garlic and chili and fry for 2 minutes.
    Add the noodles, lime juice, sugar and a generous pinch of salt, and toss until hot.
  ru: |
    Рисовая лапша с овощами, имбирём и лаймом
    Залейте лапшу кипятком на 5 минут и слейте воду.
    Мелко нарежьте овощи. Обжарьте брокколи, перец и морковь в масле на сильном огне 4 минуты. Добавьте горошек, тёртый имбирь, чеснок и чили и жарьте 2 минуты.
    Добавьте лапшу, сок лайма, сахар и большую щепотку соли и прогрейте, помешивая.

spanish-rice-and-beans:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [mediterranean, budget]
  cover: [pan, all red-rice kidney-bean olive parsley]
  ingredients: [140 g rice, 240 g kidney-beans, 1 bell-pepper, 40 g olives, 1 onion, 2 tbsp tomato-paste, 1.5 tbsp olive-oil, 2 tsp paprika, 10 g parsley, salt]
  en: |
    Paprika rice with beans and olives
    Boil the rinsed rice in salted water for 11 minutes and drain.
    Meanwhile, fry the diced onion and pepper in the oil for 6 minutes. Add the tomato paste, paprika, beans and a splash of water, and cook for 3 minutes.
    Fold in the rice and sliced olives, heat through and sprinkle with parsley.
  ru: |
    Рис с фасолью, паприкой и маслинами
    Варите промытый рис в подсоленной воде 11 минут и слейте воду.
    Тем временем обжарьте кубики лука и перца в масле 6 минут. Добавьте томатную пасту, паприку, фасоль и немного воды и тушите 3 минуты.
    Вмешайте рис и нарезанные маслины, прогрейте и посыпьте петрушкой.

polenta-with-beans:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [italian]
  cover: [plate, all polenta, center cherry-tomato white-bean zucchini]
  ingredients: [120 g cornmeal, 250 g cherry-tomatoes, 240 g white-beans, 1 zucchini, 2 clove garlic, 2 tbsp olive-oil, 1 tsp oregano, 600 ml water, salt, pepper]
  en: |
    Soft polenta with tomatoes and beans
    Whisk the cornmeal into the boiling salted water and cook over low heat for 12 minutes, stirring often.
    Meanwhile, fry the diced zucchini in the oil for 4 minutes. Add the sliced garlic, halved tomatoes, beans and oregano, and cook for 6 minutes, until saucy.
    Season and spoon over the polenta.
  ru: |
    Полента с помидорами и фасолью
    Всыпьте крупу в кипящую подсоленную воду, помешивая венчиком, и варите на слабом огне 12 минут.
    Тем временем обжарьте кубики кабачка в масле 4 минуты. Добавьте чеснок, половинки помидоров, фасоль и орегано и тушите 6 минут.
    Посолите, поперчите и выложите на поленту.

aloo-gobi:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [indian, budget, batch]
  cover: [pan, all fried-potato golden-cauliflower chickpea parsley]
  ingredients: [400 g potatoes, 240 g chickpeas, 1 tomato, 300 g cauliflower, 10 g ginger, 2 tbsp oil, 1 tsp cumin, 1 tsp turmeric, 10 g cilantro, salt]
  en: |
    Spiced potatoes, cauliflower and chickpeas
    Boil the potatoes in 1.5 cm cubes in salted water for 4 minutes. Add small cauliflower florets, boil for 3 minutes more and drain.
    Fry the grated ginger and spices in the oil for 30 seconds. Add the vegetables and chickpeas and fry over high heat for 6 minutes.
    Stir in the diced tomato, salt and sprinkle with cilantro.
  ru: |
    Пряный картофель с цветной капустой и нутом
    Варите картофель кубиками по 1,5 см в подсоленной воде 4 минуты. Добавьте мелкие соцветия капусты, варите ещё 3 минуты и слейте воду.
    Прогрейте в масле тёртый имбирь и специи 30 секунд. Добавьте овощи и нут и жарьте на сильном огне 6 минут.
    Вмешайте кубики помидора, посолите и посыпьте кинзой.

sweet-potato-lentil-stew:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [onePan, batch]
  cover: [bowl, all dal sweet-potato spinach]
  ingredients: [350 g sweet-potatoes, 130 g red-lentils, 80 g spinach, 1 tbsp lemon-juice, 2 clove garlic, 1 tbsp tomato-paste, 1.5 tbsp olive-oil, 1 tsp coriander, 0.25 tsp cinnamon, 600 ml water, salt]
  en: |
    Sweet potato and lentil stew
    Fry the chopped garlic, tomato paste and spices in the oil for 1 minute.
    Add the sweet potatoes in 1 cm cubes, the rinsed lentils and boiling water. Cover and simmer for 13 minutes, stirring twice.
    Stir in the spinach, lemon juice and salt.
  ru: |
    Рагу из батата и чечевицы
    Обжарьте в масле рубленый чеснок, томатную пасту и специи 1 минуту.
    Добавьте батат кубиками по 1 см, промытую чечевицу и кипяток. Тушите под крышкой 13 минут, дважды перемешав.
    Вмешайте шпинат, лимонный сок и соль.

chicken-stir-fry:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [asian]
  cover: [pan, all chicken broccoli pepper cashew]
  ingredients: [300 g chicken-breast, 250 g broccoli, 1 bell-pepper, 120 g rice, 30 g cashews, 3 tbsp soy-sauce, 2 tsp honey, 10 g ginger, 1 tbsp oil]
  en: |
    Chicken, broccoli and cashew stir-fry
    Boil the rinsed rice for 12 minutes and drain.
    Meanwhile, stir-fry thin strips of chicken in the oil over high heat for 4 minutes. Add small broccoli florets, the sliced pepper and a splash of water, and cook for 4 minutes more.
    Add the grated ginger, soy sauce, honey and cashews. Toss for 1 minute and serve over the rice.
  ru: |
    Курица с брокколи и кешью
    Варите промытый рис 12 минут и слейте воду.
    Тем временем обжарьте тонкие полоски курицы в масле на сильном огне 4 минуты. Добавьте мелкие соцветия брокколи, перец и немного воды и готовьте ещё 4 минуты.
    Добавьте тёртый имбирь, соевый соус, мёд и кешью. Прогрейте 1 минуту и подавайте с рисом.

lemon-chicken-couscous:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [mediterranean]
  cover: [plate, all couscous chicken zucchini, top lemon*1]
  ingredients: [320 g chicken-breast, 2 tbsp lemon-juice, 1 zucchini, 120 g couscous, 2 clove garlic, 1.5 tbsp olive-oil, 1 tsp oregano, 160 ml water, salt, pepper]
  en: |
    Lemon chicken with couscous
    Pour the boiling water over the couscous, salt it and cover.
    Slice the chicken into thin cutlets and rub with the oregano, salt and pepper. Fry in the oil for 4 minutes on each side, until cooked through, and lift out.
    Fry the sliced zucchini and garlic in the same pan for 4 minutes. Return the chicken, add the lemon juice and serve over the fluffed couscous.
  ru: |
    Лимонная курица с кускусом
    Залейте кускус кипятком, посолите и накройте.
    Разрежьте курицу на тонкие пласты, натрите орегано, солью и перцем. Жарьте в масле по 4 минуты с каждой стороны до готовности и выньте.
    Там же обжарьте кружки кабачка с чесноком 4 минуты. Верните курицу, полейте лимонным соком и подавайте с кускусом.

creamy-chicken-pasta:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [pasta, childFriendly]
  cover: [plate, all creamy-penne chicken mushroom]
  ingredients: [150 g pasta, 250 g chicken-breast, 200 g mushrooms, 20 g parmesan, 120 ml cream, 2 clove garlic, 2 tsp olive-oil, salt, pepper]
  en: |
    Creamy chicken and mushroom pasta
    Boil the pasta in salted water for 10 minutes. Save a cup of the water and drain.
    Meanwhile, fry small pieces of chicken and the sliced mushrooms in the oil over high heat for 8 minutes. Add the chopped garlic and cream and simmer for 2 minutes.
    Toss with the pasta and grated Parmesan, loosening with the saved water. Season.
  ru: |
    Паста с курицей и грибами в сливках
    Варите макароны в подсоленной воде 10 минут. Слейте воду, оставив один стакан.
    Тем временем обжарьте кусочки курицы и грибы в масле на сильном огне 8 минут. Добавьте чеснок и сливки и тушите 2 минуты.
    Смешайте с макаронами и тёртым пармезаном, подливая воду от варки. Посолите и поперчите.

chicken-fajitas:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [mexican, onePan]
  cover: [pan, all chicken pepper yellow-pepper red-onion, top lime*1]
  ingredients: [320 g chicken-breast, 2 bell-pepper, 1 red-onion, 6 corn-tortilla, 1.5 tbsp oil, 2 tsp paprika, 1 tsp cumin, 2 tbsp lime-juice, salt]
  en: |
    Chicken fajitas
    Cut the chicken, peppers and onion into strips. Toss the chicken with the spices and salt.
    Fry the chicken in the oil over high heat for 4 minutes. Add the vegetables and fry for 5 minutes, until charred at the edges and cooked through.
    Add the lime juice and serve in warm tortillas.
  ru: |
    Фахитас с курицей
    Нарежьте курицу, перец и лук полосками. Смешайте курицу со специями и солью.
    Обжарьте курицу в масле на сильном огне 4 минуты. Добавьте овощи и жарьте 5 минут до подпалин и полной готовности.
    Полейте соком лайма и подавайте в тёплых тортильях.

turkey-buckwheat-skillet:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [childFriendly]
  cover: [pan, all buckwheat boiled-chicken green-bean cherry-tomato]
  ingredients: [320 g turkey, 200 g green-beans, 150 g cherry-tomatoes, 130 g buckwheat, 2 clove garlic, 1.5 tbsp olive-oil, 1 tsp paprika, 280 ml water, salt]
  en: |
    Turkey with green beans and buckwheat
    Pour the boiling water over the rinsed buckwheat, salt, cover and simmer for 15 minutes.
    Meanwhile, fry strips of turkey with the paprika in the oil for 5 minutes. Add the green beans and a splash of water, cover and cook for 5 minutes more.
    Add the halved tomatoes, chopped garlic and salt, cook for 2 minutes and serve with the buckwheat.
  ru: |
    Индейка со стручковой фасолью и гречкой
    Залейте промытую гречку кипятком, посолите и варите под крышкой 15 минут.
    Тем временем обжарьте полоски индейки с паприкой в масле 5 минут. Добавьте фасоль и немного воды и тушите под крышкой ещё 5 минут.
    Добавьте половинки помидоров, чеснок и соль, готовьте 2 минуты и подавайте с гречкой.

navy-style-pasta:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [russian, pasta, childFriendly, batch]
  cover: [plate, all penne, center mince parsley]
  ingredients: [160 g pasta, 250 g ground-beef, 1 onion, 10 g parsley, 1 tbsp tomato-paste, 1 tsp oil, salt, pepper]
  en: |
    Navy-style pasta
    Boil the pasta in salted water for 10 minutes. Save a cup of the water and drain.
    Meanwhile, fry the chopped onion in the oil for 3 minutes. Add the beef and fry for 8 minutes, breaking it up, until brown. Stir in the tomato paste and season.
    Toss with the pasta and a little of its water, and sprinkle with parsley.
  ru: |
    Макароны по-флотски
    Варите макароны в подсоленной воде 10 минут. Слейте воду, оставив один стакан.
    Тем временем обжарьте лук в масле 3 минуты. Добавьте фарш и жарьте 8 минут, разбивая комки. Вмешайте томатную пасту, посолите и поперчите.
    Смешайте с макаронами, подлив немного воды от варки, и посыпьте петрушкой.

beef-noodle-stir-fry:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [asian]
  cover: [pan, all soy-noodles beef pepper scallion]
  ingredients: [280 g beef, 1 bell-pepper, 1 carrot, 130 g rice-noodles, 30 g scallions, 2 clove garlic, 3 tbsp soy-sauce, 1 tsp sugar, 1 tbsp oil, 2 tsp sesame-seeds]
  en: |
    Beef and pepper noodles
    Cover the noodles with boiling water for 5 minutes and drain. Slice the beef thinly across the grain and cut the vegetables into strips.
    Sear the beef in the very hot oil for 2 minutes and lift it out. Stir-fry the pepper, carrot and garlic for 3 minutes.
    Add the beef, noodles, soy sauce and sugar and toss for 1 minute. Sprinkle with the scallions and sesame seeds.
  ru: |
    Лапша с говядиной и перцем
    Залейте лапшу кипятком на 5 минут и слейте воду. Тонко нарежьте говядину поперёк волокон, овощи — соломкой.
    Обжарьте мясо в раскалённом масле 2 минуты и выньте. Обжарьте перец, морковь и чеснок 3 минуты.
    Добавьте мясо, лапшу, соевый соус и сахар и прогрейте 1 минуту. Посыпьте зелёным луком и кунжутом.

pork-with-apples:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: []
  cover: [plate, left bulgur, right pork apple red-onion]
  ingredients: [320 g pork-tenderloin, 1 apple, 1 red-onion, 120 g bulgur, 1.5 tbsp oil, 2 tsp mustard, 0.5 tsp thyme, 260 ml water, salt, pepper]
  en: |
    Pork medallions with apple and bulgur
    Pour the boiling water over the bulgur, salt, cover and simmer for 12 minutes.
    Meanwhile, cut the pork into 2 cm slices, season and fry in the oil for 3 minutes on each side. Lift out.
    Fry thin wedges of apple and onion with the thyme for 4 minutes. Stir in the mustard and a splash of water, return the pork and simmer for 2 minutes. Serve with the bulgur.
  ru: |
    Свиные медальоны с яблоком и булгуром
    Залейте булгур кипятком, посолите и варите под крышкой 12 минут.
    Тем временем нарежьте свинину ломтями по 2 см, посолите, поперчите и жарьте в масле по 3 минуты с каждой стороны. Выньте.
    Обжарьте дольки яблока и лука с тимьяном 4 минуты. Добавьте горчицу и немного воды, верните мясо и тушите 2 минуты. Подавайте с булгуром.

chicken-liver-in-sour-cream:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [russian, budget]
  cover: [plate, left buckwheat, right cream-sauce liver dill]
  ingredients: [320 g chicken-liver, 1 onion, 5 tbsp sour-cream, 120 g buckwheat, 1 tbsp oil, 260 ml water, 5 g dill, salt, pepper]
  en: |
    Chicken liver in sour cream
    Pour the boiling water over the rinsed buckwheat, salt, cover and simmer for 15 minutes.
    Meanwhile, trim and halve the livers. Fry the sliced onion in the oil for 3 minutes, add the liver and fry for 5 minutes.
    Stir in the sour cream, season, cover and simmer for 5 minutes more, until no longer pink inside. Serve with the buckwheat and dill.
  ru: |
    Куриная печень в сметане с гречкой
    Залейте промытую гречку кипятком, посолите и варите под крышкой 15 минут.
    Тем временем зачистите печень и разрежьте пополам. Обжарьте лук в масле 3 минуты, добавьте печень и жарьте 5 минут.
    Добавьте сметану, соль и перец и тушите под крышкой ещё 5 минут до готовности. Подавайте с гречкой и укропом.

teriyaki-salmon:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [asian, childFriendly]
  cover: [bowl, all rice, right broccoli, left glazed-salmon*1 sesame]
  ingredients: [280 g salmon, 250 g broccoli, 10 g ginger, 120 g rice, 3 tbsp soy-sauce, 1 tbsp honey, 1 tsp oil, 1 tsp sesame-seeds]
  en: |
    Teriyaki salmon with rice
    Boil the rinsed rice for 8 minutes, add the broccoli florets for 4 minutes more, and drain.
    Meanwhile, fry the salmon in the oil over medium-high heat for 3 minutes on each side.
    Add the soy sauce, honey and grated ginger. Bubble for 1 minute, spooning the glaze over the fish. Serve with the rice and sesame seeds.
  ru: |
    Лосось терияки с рисом
    Варите промытый рис 8 минут, добавьте соцветия брокколи ещё на 4 минуты и слейте воду.
    Тем временем жарьте лосось в масле на огне выше среднего по 3 минуты с каждой стороны.
    Добавьте соевый соус, мёд и тёртый имбирь. Уваривайте 1 минуту, поливая рыбу. Подавайте с рисом и кунжутом.

cod-in-tomato-sauce:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [mediterranean]
  cover: [pan, all tomato-sauce olive, center white-fillet*2 parsley]
  ingredients: [350 g cod, 40 g olives, 10 g parsley, 400 g canned-tomatoes, 120 g rice, 3 clove garlic, 1.5 tbsp olive-oil, 1 tsp oregano, salt]
  en: |
    Cod with tomatoes and olives
    Boil the rinsed rice in salted water for 12 minutes and drain.
    Meanwhile, fry the sliced garlic in the oil for 1 minute. Add the tomatoes, olives and oregano and simmer for 5 minutes.
    Salt the cod, nestle it in the sauce, cover and cook for 7 minutes, until it flakes. Serve with the rice and parsley.
  ru: |
    Треска с томатами и маслинами
    Варите промытый рис в подсоленной воде 12 минут и слейте воду.
    Тем временем обжарьте чеснок в масле 1 минуту. Добавьте томаты, маслины и орегано и тушите 5 минут.
    Посолите треску, положите в соус и готовьте под крышкой 7 минут. Подавайте с рисом и петрушкой.

garlic-shrimp-spaghetti:
  servings: 2
  minutes: 15
  meals: [dinner]
  tags: [italian, pasta]
  cover: [plate, all spaghetti shrimp parsley]
  ingredients: [170 g spaghetti, 280 g shrimp, 4 clove garlic, 2 tbsp lemon-juice, 2 tbsp olive-oil, 0.25 tsp chili, 15 g parsley, salt]
  en: |
    Garlic shrimp spaghetti
    Boil the spaghetti in salted water for 9 minutes. Save a cup of the water and drain.
    Meanwhile, warm the sliced garlic and chili in the oil for 1 minute. Add the shrimp and fry for 3 minutes, until pink.
    Toss with the spaghetti, lemon juice, parsley and a little of the saved water.
  ru: |
    Спагетти с креветками и чесноком
    Варите спагетти в подсоленной воде 9 минут. Слейте воду, оставив один стакан.
    Тем временем прогрейте в масле ломтики чеснока и чили 1 минуту. Добавьте креветки и жарьте 3 минуты.
    Смешайте со спагетти, лимонным соком и петрушкой, подлив немного воды от варки.

tuna-tomato-pasta:
  servings: 2
  minutes: 15
  meals: [dinner]
  tags: [italian, pasta]
  cover: [plate, all red-penne tuna olive]
  ingredients: [170 g pasta, 180 g tuna, 300 g canned-tomatoes, 30 g olives, 2 clove garlic, 1.5 tbsp olive-oil, salt, pepper]
  en: |
    Pasta with tuna and tomatoes
    Boil the pasta in salted water for 10 minutes and drain.
    Meanwhile, fry the chopped garlic in the oil for 1 minute. Add the tomatoes and simmer for 7 minutes.
    Stir in the tuna, olives and pasta, and season.
  ru: |
    Паста с тунцом и томатами
    Варите макароны в подсоленной воде 10 минут и слейте воду.
    Тем временем обжарьте чеснок в масле 1 минуту. Добавьте томаты и тушите 7 минут.
    Вмешайте тунец, маслины и макароны, посолите и поперчите.

carbonara:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [italian, pasta]
  cover: [plate, all spaghetti bacon parmesan chia]
  ingredients: [170 g spaghetti, 90 g bacon, 2 egg, 40 g parmesan, salt, pepper]
  en: |
    Spaghetti carbonara
    Boil the spaghetti in lightly salted water for 9 minutes. Save a cup of the water and drain.
    Meanwhile, fry the chopped bacon for 6 minutes, until crisp. Beat the eggs with the grated Parmesan and plenty of pepper.
    Toss the hot spaghetti with the bacon. Off the heat, add the eggs and a splash of the water, and stir quickly until the sauce thickens.
  ru: |
    Спагетти карбонара
    Варите спагетти в слегка подсоленной воде 9 минут. Слейте воду, оставив один стакан.
    Тем временем обжарьте нарезанный бекон 6 минут до хруста. Взбейте яйца с тёртым пармезаном и перцем.
    Смешайте горячие спагетти с беконом. Снимите с огня, влейте яйца и немного воды от варки и быстро перемешивайте, пока соус не загустеет.

spaghetti-pomodoro:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [italian, pasta, childFriendly]
  cover: [plate, all red-spaghetti diced-tomato, middle basil*2]
  ingredients: [190 g spaghetti, 400 g canned-tomatoes, 10 g basil, 3 clove garlic, 2 tbsp olive-oil, salt]
  en: |
    Spaghetti with tomato and basil
    Warm the sliced garlic in the oil for 1 minute. Add the tomatoes and salt, and simmer for 14 minutes, until thick.
    Meanwhile, boil the spaghetti in salted water for 8 minutes.
    Lift the spaghetti into the sauce with a little of its water. Toss for 1 minute and add the torn basil.
  ru: |
    Спагетти с томатами и базиликом
    Прогрейте ломтики чеснока в масле 1 минуту. Добавьте томаты и соль и тушите 14 минут до густоты.
    Тем временем варите спагетти в подсоленной воде 8 минут.
    Переложите спагетти в соус, подлив немного воды от варки. Перемешивайте 1 минуту и добавьте базилик.

egg-fried-rice:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [asian, budget, childFriendly]
  cover: [bowl, all fried-rice egg pea diced-carrot]
  ingredients: [140 g rice, 4 egg, 150 g peas, 1 carrot, 30 g scallions, 2 tbsp soy-sauce, 1 tbsp oil, 1 tsp sesame-oil]
  en: |
    Egg fried rice
    Boil the rinsed rice for 10 minutes. Rinse under cold water and drain very well.
    Meanwhile, fry the finely diced carrot and the peas in the oil for 4 minutes. Push aside, add the beaten eggs and scramble them.
    Add the rice and fry over high heat for 3 minutes. Stir in the soy sauce, sesame oil and scallions.
  ru: |
    Жареный рис с яйцом
    Варите промытый рис 10 минут. Промойте холодной водой и дайте полностью стечь.
    Тем временем обжарьте в масле мелкие кубики моркови и горошек 4 минуты. Сдвиньте к краю, влейте взбитые яйца и помешивайте, пока они не схватятся.
    Добавьте рис и жарьте на сильном огне 3 минуты. Вмешайте соевый соус, кунжутное масло и зелёный лук.

sesame-tofu:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [asian]
  cover: [plate, left rice, right tofu green-bean sesame]
  ingredients: [300 g tofu, 200 g green-beans, 2 clove garlic, 120 g rice, 1 tbsp starch, 3 tbsp soy-sauce, 2 tsp sugar, 1.5 tbsp oil, 2 tsp sesame-seeds]
  en: |
    Sticky sesame tofu
    Boil the rinsed rice for 7 minutes, add the green beans for 5 minutes more, and drain.
    Meanwhile, pat the tofu dry, cube it and toss in the starch. Fry in the oil for 8 minutes, turning, until crisp.
    Add the chopped garlic, soy sauce, sugar and a splash of water, and toss for 1 minute. Serve on the rice with the sesame seeds.
  ru: |
    Тофу в глазури с кунжутом
    Варите промытый рис 7 минут, добавьте фасоль ещё на 5 минут и слейте воду.
    Тем временем обсушите тофу, нарежьте кубиками и обваляйте в крахмале. Жарьте в масле 8 минут, переворачивая, до корочки.
    Добавьте чеснок, соевый соус, сахар и немного воды и перемешивайте 1 минуту. Подавайте на рисе с кунжутом.

fish-tacos:
  servings: 2
  minutes: 20
  meals: [dinner]
  tags: [mexican]
  cover: [board, all fish-taco*2, top lime*1, bottom avocado*1]
  ingredients: [320 g cod, 1 avocado, 2 tbsp lime-juice, 6 corn-tortilla, 150 g cabbage, 80 g yogurt, 1 tbsp oil, 2 tsp paprika, salt]
  en: |
    Fish tacos with lime slaw
    Shred the cabbage finely and mix it with the yogurt, lime juice and salt.
    Rub the cod with the paprika and salt. Fry in the oil for 3 minutes on each side and break into large flakes.
    Warm the tortillas and fill them with the slaw, fish and sliced avocado.
  ru: |
    Тако с рыбой и капустой
    Тонко нашинкуйте капусту и смешайте с йогуртом, соком лайма и солью.
    Натрите треску паприкой и солью. Жарьте в масле по 3 минуты с каждой стороны и разделите на крупные кусочки.
    Подогрейте тортильи и наполните капустой, рыбой и ломтиками авокадо.

wieners-with-pasta:
  servings: 3
  minutes: 15
  meals: [lunch, dinner]
  tags: [russian, pasta, budget, childFriendly]
  cover: [plate, left penne, right wiener*2, bottom pea]
  ingredients: [220 g pasta, 250 g wieners, 150 g peas, 15 g butter, 30 g cheese, salt]
  en: |
    Pasta with wieners and peas
    Boil the pasta in salted water for 7 minutes, add the peas, cook for 3 minutes and drain.
    Meanwhile brown the sliced wieners in the butter. Toss with the pasta and sprinkle with the grated cheese.
  ru: |
    Макароны с сосисками и горошком
    Варите макароны в подсоленной воде 7 минут, всыпьте горошек, варите 3 минуты и слейте воду.
    Тем временем подрумяньте кружки сосисок в масле. Смешайте с макаронами и посыпьте тёртым сыром.

broccoli-cheese-pasta:
  servings: 3
  minutes: 15
  meals: [lunch, dinner]
  tags: [pasta, childFriendly]
  cover: [bowl, all creamy-penne broccoli grated-cheese]
  ingredients: [270 g pasta, 350 g broccoli, 100 g cream-cheese, 50 g cheese, 1 clove garlic, salt]
  en: |
    Creamy broccoli pasta
    Boil the pasta in salted water for 6 minutes, add small broccoli florets and cook for 4 minutes. Drain, saving a cup of the water.
    Stir in the cream cheese, grated cheese and crushed garlic, with enough of the water to make a sauce.
  ru: |
    Паста с брокколи в сырном соусе
    Варите макароны в подсоленной воде 6 минут, добавьте мелкие соцветия брокколи и варите 4 минуты. Слейте воду, сохранив стакан.
    Вмешайте сливочный и тёртый сыр и давленый чеснок, подливая отвар, пока не получится соус.

one-pot-cheeseburger-pasta:
  servings: 4
  minutes: 25
  meals: [dinner]
  tags: [pasta, onePan, childFriendly, batch]
  cover: [pot, all cheese-penne pickle-slice, middle mince]
  ingredients: [350 g ground-beef, 300 g pasta, 1 onion, 3 tbsp tomato-paste, 2 tsp mustard, 90 g cheese, 800 ml water, 60 g pickles, salt]
  en: |
    One-pot cheeseburger pasta
    Brown the beef with the chopped onion in a deep pan for 6 minutes.
    Add the pasta, tomato paste, mustard, water and salt. Cover and simmer for 12 minutes, stirring now and then.
    Stir in the grated cheese and top with the sliced pickles.
  ru: |
    Макароны с фаршем и сыром в одной сковороде
    Обжаривайте фарш с нарезанным луком в глубокой сковороде 6 минут.
    Добавьте макароны, томатную пасту, горчицу, воду и соль. Тушите под крышкой 12 минут, иногда помешивая.
    Вмешайте тёртый сыр и выложите сверху кружки огурцов.

aglio-e-olio:
  servings: 2
  minutes: 15
  meals: [dinner]
  tags: [italian, pasta, budget]
  cover: [plate, all spaghetti paprika parsley]
  ingredients: [190 g spaghetti, 4 clove garlic, 3 tbsp olive-oil, 0.5 tsp chili, 15 g parsley, salt]
  en: |
    Spaghetti with garlic and olive oil
    Boil the spaghetti in salted water for 8 minutes. Meanwhile warm the sliced garlic and chili in the oil until pale gold.
    Add the spaghetti with a ladle of its water and toss over the heat for 2 minutes. Stir in the chopped parsley.
  ru: |
    Спагетти с чесноком и оливковым маслом
    Варите спагетти в подсоленной воде 8 минут. Тем временем прогрейте пластинки чеснока и чили в масле до светло-золотистого цвета.
    Добавьте спагетти с половником отвара и перемешивайте на огне 2 минуты. Вмешайте рубленую петрушку.

cabbage-noodles:
  servings: 3
  minutes: 25
  meals: [lunch, dinner]
  tags: [pasta, budget]
  cover: [plate, all penne cabbage onion, middle tvorog]
  ingredients: [240 g pasta, 600 g cabbage, 1 onion, 45 g butter, 150 g tvorog, salt, pepper]
  en: |
    Noodles with buttered cabbage
    Fry the chopped cabbage and onion in the butter with salt for 18 minutes, until soft and golden.
    Meanwhile boil the pasta for 10 minutes and drain. Toss with the cabbage and plenty of pepper and crumble the tvorog on top.
  ru: |
    Макароны с жареной капустой и творогом
    Жарьте нарезанные капусту и лук в масле с солью 18 минут до мягкости и золотистого цвета.
    Тем временем варите макароны 10 минут и слейте воду. Смешайте с капустой, щедро поперчите и посыпьте творогом.

chicken-corn-rice:
  servings: 3
  minutes: 20
  meals: [lunch, dinner]
  tags: [asian, budget, childFriendly]
  cover: [plate, all rice chicken corn pepper]
  ingredients: [350 g chicken-breast, 210 g rice, 150 g corn, 1 bell-pepper, 30 g scallions, 2 clove garlic, 2.5 tbsp oil, salt]
  en: |
    Chicken and corn fried rice
    Boil the rice for 11 minutes, drain well and spread out to dry.
    Meanwhile fry the finely diced chicken and pepper in the oil for 7 minutes, until cooked through.
    Add the chopped garlic, corn, rice and salt and fry over high heat for 3 minutes. Stir in the scallions.
  ru: |
    Жареный рис с курицей и кукурузой
    Варите рис 11 минут, откиньте на сито и разложите подсохнуть.
    Тем временем жарьте мелкие кубики курицы и перца в масле 7 минут до готовности.
    Добавьте рубленый чеснок, кукурузу, рис и соль и жарьте на сильном огне 3 минуты. Вмешайте зелёный лук.

korean-beef-bowl:
  servings: 4
  minutes: 20
  meals: [lunch, dinner]
  tags: [asian, childFriendly]
  cover: [bowl, all rice, left mince sesame, right cucumber*3, top grated-carrot]
  ingredients: [480 g ground-beef, 270 g rice, 4 tbsp soy-sauce, 1.5 tbsp sugar, 3 clove garlic, 10 g ginger, 2 cucumber, 2 carrot, 3 tsp sesame-seeds]
  en: |
    Korean-style beef bowl
    Boil the rice for 12 minutes and drain.
    Meanwhile brown the beef in a dry pan for 7 minutes. Add the grated garlic and ginger, soy sauce and sugar and simmer for 2 minutes.
    Serve on the rice with the sliced cucumbers, grated carrots and sesame seeds.
  ru: |
    Рис с говяжьим фаршем по-корейски
    Варите рис 12 минут и слейте воду.
    Тем временем обжаривайте фарш на сухой сковороде 7 минут. Добавьте тёртые чеснок и имбирь, соевый соус и сахар и тушите 2 минуты.
    Выложите на рис с кружками огурцов и тёртой морковью, посыпьте кунжутом.

pork-cabbage-stir-fry:
  servings: 4
  minutes: 20
  meals: [dinner]
  tags: [asian, budget]
  cover: [pan, all rice-noodles cabbage carrot-strip, middle mince]
  ingredients: [420 g ground-pork, 600 g cabbage, 2 carrot, 220 g rice-noodles, 4 tbsp soy-sauce, 15 g ginger, 2 clove garlic, 1 tbsp oil]
  en: |
    Pork and cabbage noodles
    Soak the noodles in boiling water for 6 minutes, or as the package says, and drain.
    Brown the pork in the oil for 6 minutes. Add the grated ginger and garlic and the shredded cabbage and carrots and fry for 5 minutes.
    Toss with the noodles and soy sauce.
  ru: |
    Лапша со свининой и капустой
    Залейте лапшу кипятком на 6 минут или по инструкции на упаковке и слейте воду.
    Обжаривайте фарш в масле 6 минут. Добавьте тёртые имбирь и чеснок, нашинкованные капусту и морковь и жарьте 5 минут.
    Перемешайте с лапшой и соевым соусом.

tomato-egg-rice:
  servings: 2
  minutes: 15
  meals: [lunch, dinner]
  tags: [asian, budget, childFriendly]
  cover: [bowl, all rice, center scramble diced-tomato scallion]
  ingredients: [4 egg, 3 tomato, 130 g rice, 20 g scallions, 1.5 tbsp oil, 1 tsp sugar, salt]
  en: |
    Tomato and egg stir-fry with rice
    Boil the rice for 12 minutes and drain. Meanwhile scramble the salted eggs softly in half the oil and lift out.
    Fry wedges of tomato with the sugar in the remaining oil for 4 minutes. Fold in the eggs and scallions and serve on the rice.
  ru: |
    Яйца с помидорами по-китайски с рисом
    Варите рис 12 минут и слейте воду. Тем временем обжарьте взбитые с солью яйца в половине масла, помешивая, и выньте.
    Жарьте дольки помидоров с сахаром в оставшемся масле 4 минуты. Вмешайте яйца и зелёный лук и выложите на рис.

turkey-tacos:
  servings: 4
  minutes: 20
  meals: [dinner]
  tags: [mexican, childFriendly]
  cover: [plate, all meat-taco*3]
  ingredients: [500 g ground-turkey, 12 corn-tortilla, 2 tbsp tomato-paste, 2 tsp paprika, 1 tsp cumin, 1 tbsp oil, 100 ml water, 2 tomato, 120 g lettuce, 100 g cheese, salt]
  en: |
    Turkey tacos
    Brown the turkey in the oil for 7 minutes. Add the spices, tomato paste, water and salt and simmer for 4 minutes.
    Warm the tortillas in a dry pan. Fill with the turkey, shredded lettuce, diced tomatoes and grated cheese.
  ru: |
    Тако с индейкой
    Обжаривайте фарш в масле 7 минут. Добавьте специи, томатную пасту, воду и соль и тушите 4 минуты.
    Прогрейте тортильи на сухой сковороде. Наполните фаршем, нарезанными салатом и помидорами и тёртым сыром.

pita-pizzas:
  servings: 2
  minutes: 15
  meals: [lunch, dinner]
  tags: [oven, childFriendly]
  cover: [plate, all pizza*1, center ham yellow-pepper grated-cheese]
  ingredients: [3 pita, 3 tbsp tomato-paste, 130 g mozzarella, 80 g ham, 0.5 bell-pepper, 1 tsp oregano]
  en: |
    Pita pizzas
    Heat the oven to 220 °C. Thin the tomato paste with a little water, add the oregano and spread on the pitas.
    Top with the diced ham and pepper and the torn mozzarella. Bake for 8 minutes.
  ru: |
    Мини-пиццы на пите
    Разогрейте духовку до 220 °C. Слегка разведите томатную пасту водой, добавьте орегано и смажьте питы.
    Выложите кубики ветчины и перца и кусочки моцареллы. Запекайте 8 минут.

sloppy-joes:
  servings: 4
  minutes: 20
  meals: [dinner]
  tags: [sandwich, childFriendly]
  cover: [plate, all sloppy-joe*2, top pickle-slice*3]
  ingredients: [480 g ground-beef, 4 bun, 1 onion, 1 bell-pepper, 4 tbsp tomato-paste, 1 tbsp sugar, 1 tbsp vinegar, 1 tbsp oil, 150 ml water, 120 g pickles, salt]
  en: |
    Sloppy joes
    Brown the beef with the finely diced onion and pepper in the oil for 8 minutes.
    Add the tomato paste, sugar, vinegar, water and salt and simmer for 7 minutes, until thick. Pile into the toasted buns and serve with the pickles.
  ru: |
    Булочки с фаршем в томатном соусе
    Обжаривайте фарш с мелко нарезанными луком и перцем в масле 8 минут.
    Добавьте томатную пасту, сахар, уксус, воду и соль и тушите 7 минут до загустения. Выложите в подсушенные булочки и подавайте с огурцами.

coconut-fish-curry:
  servings: 4
  minutes: 20
  meals: [dinner]
  tags: [indian]
  cover: [bowl, all curry fish diced-tomato parsley, top lime*1]
  ingredients: [600 g pollock, 350 ml coconut-milk, 250 g rice, 2 tomato, 1 onion, 3 tsp curry, 1 tbsp oil, 1 tbsp lime-juice, 10 g cilantro, salt]
  en: |
    Coconut fish curry
    Boil the rice for 12 minutes and drain. Meanwhile fry the chopped onion and tomatoes with the curry powder in the oil for 5 minutes.
    Add the coconut milk, salt and large pieces of the fish. Simmer gently for 6 minutes.
    Add the lime juice and cilantro and serve with the rice.
  ru: |
    Рыбное карри с кокосовым молоком
    Варите рис 12 минут и слейте воду. Тем временем обжаривайте нарезанные лук и помидоры с карри в масле 5 минут.
    Добавьте кокосовое молоко, соль и крупные куски рыбы. Тушите на слабом огне 6 минут.
    Добавьте сок лайма и кинзу и подавайте с рисом.

tofu-vegetable-curry:
  servings: 4
  minutes: 20
  meals: [dinner]
  tags: [asian, batch]
  cover: [bowl, all curry tofu green-bean pepper]
  ingredients: [400 g tofu, 300 ml coconut-milk, 250 g green-beans, 1 bell-pepper, 220 g rice, 3 tsp curry, 15 g ginger, 1 tbsp oil, 150 ml water, salt]
  en: |
    Tofu and green bean curry
    Boil the rice for 12 minutes and drain. Meanwhile brown the cubed tofu in the oil for 5 minutes.
    Add the grated ginger, curry powder, chopped beans and pepper, coconut milk, water and salt. Simmer for 8 minutes and serve with the rice.
  ru: |
    Карри с тофу и стручковой фасолью
    Варите рис 12 минут и слейте воду. Тем временем обжаривайте кубики тофу в масле 5 минут.
    Добавьте тёртый имбирь, карри, нарезанные фасоль и перец, кокосовое молоко, воду и соль. Тушите 8 минут и подавайте с рисом.

chickpea-couscous-skillet:
  servings: 3
  minutes: 15
  meals: [lunch, dinner]
  tags: [middleEastern, onePan, budget]
  cover: [pan, all couscous chickpea zucchini carrot]
  ingredients: [190 g couscous, 300 g chickpeas, 1 zucchini, 1 carrot, 30 g raisins, 2.5 tbsp olive-oil, 2 tsp cumin, 280 ml water, salt]
  en: |
    Couscous with chickpeas and zucchini
    Fry the diced zucchini and grated carrot with the cumin in the oil for 6 minutes.
    Add the chickpeas, raisins, water and salt and bring to a boil. Stir in the couscous, cover and leave off the heat for 5 minutes.
  ru: |
    Кускус с нутом и кабачком
    Жарьте кубики кабачка и тёртую морковь с зирой в масле 6 минут.
    Добавьте нут, изюм, воду и соль и доведите до кипения. Всыпьте кускус, накройте, снимите с огня и оставьте на 5 минут.

buckwheat-with-mince:
  servings: 4
  minutes: 25
  meals: [lunch, dinner]
  tags: [russian, onePan, budget, childFriendly, batch]
  cover: [plate, all buckwheat diced-carrot, center mince parsley]
  ingredients: [400 g ground-beef, 280 g buckwheat, 1 onion, 2 carrot, 1 tbsp oil, 620 ml water, 10 g parsley, salt]
  en: |
    Buckwheat with ground beef
    Brown the beef with the chopped onion and grated carrots in the oil for 7 minutes.
    Add the rinsed buckwheat, boiling water and salt. Cover and simmer for 15 minutes. Sprinkle with the parsley.
  ru: |
    Гречка с фаршем
    Обжаривайте фарш с нарезанным луком и тёртой морковью в масле 7 минут.
    Добавьте промытую гречку, кипяток и соль. Тушите под крышкой 15 минут. Посыпьте петрушкой.
