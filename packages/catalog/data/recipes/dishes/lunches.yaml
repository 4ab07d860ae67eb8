olivier-salad:
  servings: 4
  minutes: 40
  meals: [lunch]
  tags: [russian, salad, budget, childFriendly]
  cover: [bowl, all cream-sauce potato diced-carrot pea pickle egg]
  ingredients: [350 g chicken-breast, 500 g potatoes, 2 carrot, 4 egg, 200 g pickles, 200 g peas, 5 tbsp mayonnaise, 20 g scallions, salt, pepper]
  en: |
    Olivier salad with chicken
    Simmer the chicken in salted water for 20 minutes, until cooked through. Boil the eggs for 10 minutes.
    Cut the potatoes and carrots into pea-size cubes and boil for 8 minutes, adding the peas near the end. Drain and spread out to cool.
    Dice the chicken, eggs and pickles to the same size.
    Fold everything together with the mayonnaise and sliced scallions, and season.
  ru: |
    Оливье с курицей
    Варите курицу в подсоленной воде 20 минут до готовности. Яйца варите 10 минут.
    Нарежьте картофель и морковь кубиками с горошину и варите 8 минут, в конце добавив горошек. Слейте воду и остудите.
    Так же мелко нарежьте курицу, яйца и огурцы.
    Смешайте всё с майонезом и зелёным луком, посолите и поперчите.

vinegret:
  servings: 3
  minutes: 35
  meals: [lunch]
  tags: [russian, salad, makeAhead, budget]
  cover: [bowl, all beet diced-carrot beet white-bean dill]
  ingredients: [400 g potatoes, 2 carrot, 360 g white-beans, 350 g beets, 150 g sauerkraut, 0.5 red-onion, 4 tbsp oil, 10 g dill, salt]
  en: |
    Vinegret with white beans
    Peel the beets, potatoes and carrots and cut them into 1 cm cubes. Boil the beets for 18 minutes and, in another pot, the potatoes and carrots for 10 minutes.
    Drain and cool. Toss the beets with the oil first, so that they stain the rest less.
    Add the potatoes, carrots, beans, squeezed sauerkraut, finely chopped onion and dill. Salt to taste.
  ru: |
    Винегрет с белой фасолью
    Очистите свёклу, картофель и морковь и нарежьте кубиками по 1 см. Свёклу варите 18 минут, картофель и морковь — отдельно 10 минут.
    Слейте воду и остудите. Сначала смешайте с маслом свёклу, чтобы она меньше окрасила остальное.
    Добавьте картофель, морковь, фасоль, отжатую капусту, мелко нарезанные лук и укроп. Посолите.

herring-with-potatoes:
  servings: 2
  minutes: 25
  meals: [lunch, dinner]
  tags: [russian, budget]
  cover: [plate, left new-potato*4 dill, right mackerel*3 red-onion]
  ingredients: [200 g herring, 500 g potatoes, 1 red-onion, 1 tbsp vinegar, 1 tbsp oil, 10 g dill, salt]
  en: |
    Herring with dill potatoes
    Boil the peeled, quartered potatoes in salted water for 18 minutes.
    Meanwhile, slice the onion into thin rings, toss with the vinegar and leave for 10 minutes. Cut the herring into pieces.
    Toss the drained potatoes with the oil and dill. Serve with the herring and onion.
  ru: |
    Селёдка с картошкой и луком
    Варите очищенный и разрезанный на четвертинки картофель в подсоленной воде 18 минут.
    Тем временем нарежьте лук тонкими кольцами, сбрызните уксусом и оставьте на 10 минут. Нарежьте сельдь кусочками.
    Слейте воду, перемешайте картофель с маслом и укропом. Подавайте с сельдью и луком.

chickpea-avocado-salad:
  servings: 2
  minutes: 10
  meals: [lunch, dinner]
  tags: [mediterranean, salad, noCook]
  cover: [bowl, all chickpea avocado cherry-tomato diced-cucumber]
  ingredients: [400 g chickpeas, 1 avocado, 200 g cherry-tomatoes, 1 cucumber, 0.5 red-onion, 1 tbsp olive-oil, 2 tbsp lemon-juice, 15 g parsley, salt, pepper]
  en: |
    Chickpea and avocado salad
    Slice the onion thinly and toss it with the lemon juice and salt in a large bowl.
    Dice the avocado and cucumber, halve the tomatoes and chop the parsley.
    Add them to the bowl with the rinsed chickpeas, oil and pepper, and toss.
  ru: |
    Салат с нутом и авокадо
    Тонко нарежьте лук и смешайте в большой миске с лимонным соком и солью.
    Нарежьте авокадо и огурец кубиками, помидоры — пополам, порубите петрушку.
    Добавьте в миску вместе с промытым нутом, маслом и перцем и перемешайте.

quinoa-tabbouleh:
  servings: 2
  minutes: 25
  meals: [lunch]
  tags: [middleEastern, salad, makeAhead]
  cover: [bowl, all quinoa diced-tomato diced-cucumber parsley scallion]
  ingredients: [120 g quinoa, 50 g parsley, 2 tomato, 1 cucumber, 200 g chickpeas, 20 g scallions, 2 tbsp olive-oil, 3 tbsp lemon-juice, salt]
  en: |
    Quinoa tabbouleh with chickpeas
    Boil the rinsed quinoa in plenty of salted water for 13 minutes. Rinse under cold water and drain well.
    Finely chop the parsley, scallions, tomatoes and cucumber.
    Toss with the quinoa, chickpeas, oil, lemon juice and salt.
  ru: |
    Табуле из киноа с нутом
    Варите промытую киноа в большом количестве подсоленной воды 13 минут. Промойте холодной водой и дайте стечь.
    Мелко нарежьте петрушку, зелёный лук, помидоры и огурец.
    Смешайте с киноа, нутом, маслом, лимонным соком и солью.

lentil-beet-salad:
  servings: 2
  minutes: 35
  meals: [lunch]
  tags: [salad, oven, makeAhead, budget]
  cover: [plate, all spinach-bed, center lentils beet]
  ingredients: [140 g lentils, 300 g beets, 60 g spinach, 25 g pumpkin-seeds, 2 tbsp olive-oil, 2 tbsp lemon-juice, 0.5 tsp cumin, salt]
  en: |
    Warm lentil and roasted beet salad
    Heat the oven to 220 °C. Cut the peeled beets into thin wedges, toss with half the oil, the cumin and salt, and roast for 25 minutes.
    Meanwhile, boil the lentils for 22 minutes, until tender but whole, and drain.
    Toss the warm lentils with the remaining oil, lemon juice, salt and spinach. Top with the beets and seeds.
  ru: |
    Тёплый салат из чечевицы и печёной свёклы
    Разогрейте духовку до 220 °C. Нарежьте очищенную свёклу тонкими дольками, смешайте с половиной масла, зирой и солью и запекайте 25 минут.
    Тем временем варите чечевицу 22 минуты, чтобы она стала мягкой, но не разварилась. Слейте воду.
    Смешайте тёплую чечевицу с оставшимся маслом, лимонным соком, солью и шпинатом. Добавьте свёклу и семечки.

sweet-potato-bowl:
  servings: 2
  minutes: 35
  meals: [lunch, dinner]
  tags: [mexican, oven]
  cover: [bowl, all lettuce, left sweet-potato, right kidney-bean, top corn, bottom avocado*2]
  ingredients: [450 g sweet-potatoes, 240 g kidney-beans, 1 avocado, 100 g corn, 60 g lettuce, 1 tbsp olive-oil, 1 tsp paprika, 2 tbsp lime-juice, salt]
  en: |
    Sweet potato and bean bowl
    Heat the oven to 220 °C. Cut the sweet potatoes into 2 cm cubes, toss with the oil, paprika and salt, and roast for 20 minutes.
    Add the beans and corn to the tray and roast for 5 minutes more.
    Pile onto the lettuce, add the sliced avocado and sprinkle with the lime juice.
  ru: |
    Боул с бататом и фасолью
    Разогрейте духовку до 220 °C. Нарежьте батат кубиками по 2 см, смешайте с маслом, паприкой и солью и запекайте 20 минут.
    Добавьте на противень фасоль и кукурузу и запекайте ещё 5 минут.
    Выложите на листья салата, добавьте ломтики авокадо и полейте соком лайма.

warm-potato-salad:
  servings: 2
  minutes: 25
  meals: [lunch]
  tags: [mediterranean, salad, budget]
  cover: [plate, all new-potato green-bean white-bean olive dill]
  ingredients: [450 g potatoes, 200 g green-beans, 40 g olives, 240 g white-beans, 0.5 red-onion, 2 tbsp olive-oil, 2 tbsp lemon-juice, 10 g dill, salt, pepper]
  en: |
    Warm potato and two-bean salad
    Boil the potatoes in bite-size pieces in salted water for 10 minutes. Add the green beans and cook for 5 minutes more.
    Mix the thinly sliced onion with the oil, lemon juice, salt and pepper.
    Drain the vegetables and toss them, still hot, with the dressing, white beans, olives and dill.
  ru: |
    Тёплый картофельный салат с фасолью
    Варите нарезанный картофель в подсоленной воде 10 минут. Добавьте стручковую фасоль и варите ещё 5 минут.
    Смешайте тонко нарезанный лук с маслом, лимонным соком, солью и перцем.
    Слейте воду и перемешайте горячие овощи с заправкой, белой фасолью, маслинами и укропом.

mujadara:
  servings: 4
  minutes: 45
  meals: [lunch, dinner]
  tags: [middleEastern, makeAhead, budget, batch]
  cover: [plate, all lentil-rice, middle fried-onion, top tomato*1]
  ingredients: [220 g lentils, 180 g rice, 4 onion, 2 tomato, 1 cucumber, 4 tbsp olive-oil, 2 tsp cumin, 900 ml water, salt]
  en: |
    Mujadara: lentils and rice with fried onions
    Simmer the rinsed lentils in the water, covered, for 12 minutes. Add the rinsed rice, cumin and salt, cover and cook over low heat for 18 minutes.
    Meanwhile, slice the onions and fry them in the oil over medium heat for 25 minutes, stirring, until deep brown.
    Fold half the onions into the rice and leave covered for 5 minutes. Top with the rest and serve with the chopped tomatoes and cucumber.
  ru: |
    Муджадара: чечевица с рисом и жареным луком
    Варите промытую чечевицу в воде под крышкой 12 минут. Добавьте промытый рис, зиру и соль, накройте и варите на слабом огне 18 минут.
    Тем временем нарежьте лук полукольцами и жарьте в масле на среднем огне 25 минут до тёмно-золотого цвета.
    Вмешайте половину лука в рис и оставьте под крышкой на 5 минут. Остальной выложите сверху и подавайте с помидорами и огурцом.

greek-salad:
  servings: 2
  minutes: 15
  meals: [lunch]
  tags: [mediterranean, salad]
  cover: [bowl, all cucumber tomato feta olive red-onion]
  ingredients: [3 tomato, 120 g feta, 50 g olives, 1 cucumber, 1 bell-pepper, 0.5 red-onion, 2 tbsp olive-oil, 1 tsp oregano, 2 pita]
  en: |
    Greek salad with pita
    Cut the tomatoes, cucumber and pepper into large pieces and slice the onion thinly.
    Toss with the olives and half the oil. Lay the feta on top, and add the oregano and remaining oil.
    Warm the pitas in a dry pan for 1 minute on each side and serve alongside.
  ru: |
    Греческий салат с питой
    Крупно нарежьте помидоры, огурец и перец, лук — тонкими полукольцами.
    Смешайте с маслинами и половиной масла. Сверху положите фету, посыпьте орегано и полейте оставшимся маслом.
    Подогрейте питы на сухой сковороде по 1 минуте с каждой стороны и подавайте к салату.

chicken-caesar:
  servings: 2
  minutes: 20
  meals: [lunch, dinner]
  tags: [salad]
  cover: [plate, all lettuce chicken crouton parmesan]
  ingredients: [300 g chicken-breast, 3 slice bread, 30 g parmesan, 200 g lettuce, 1.5 tbsp olive-oil, 80 g yogurt, 1 tsp mustard, 1 tbsp lemon-juice, 1 clove garlic, salt, pepper]
  en: |
    Chicken Caesar salad
    Cube the bread and fry it in half the oil for 3 minutes, until crisp. Tip onto a plate.
    Slice the chicken into thin cutlets, season, and fry in the remaining oil for 4 minutes on each side, until cooked through.
    Mix the yogurt, mustard, lemon juice, crushed garlic and half the grated Parmesan.
    Toss the lettuce with the dressing. Top with the sliced chicken, croutons and remaining cheese.
  ru: |
    Салат «Цезарь» с курицей
    Нарежьте хлеб кубиками и обжарьте в половине масла 3 минуты до хруста. Переложите на тарелку.
    Разрежьте курицу на тонкие пласты, посолите, поперчите и жарьте в оставшемся масле по 4 минуты с каждой стороны до готовности.
    Смешайте йогурт, горчицу, лимонный сок, давленый чеснок и половину тёртого пармезана.
    Заправьте листья салата. Выложите ломтики курицы, сухарики и оставшийся сыр.

nicoise-salad:
  servings: 2
  minutes: 25
  meals: [lunch]
  tags: [mediterranean, salad]
  cover: [plate, all lettuce tuna boiled-egg olive cherry-tomato]
  ingredients: [180 g tuna, 3 egg, 2 tomato, 350 g potatoes, 150 g green-beans, 40 g olives, 60 g lettuce, 2 tbsp olive-oil, 1 tbsp lemon-juice, 1 tsp mustard, salt]
  en: |
    Niçoise salad
    Boil the potatoes in chunks in salted water for 10 minutes, add the green beans for 4 minutes more, and drain.
    Boil the eggs for 8 minutes, cool, peel and quarter them.
    Whisk the oil with the lemon juice, mustard and salt.
    Arrange the lettuce, potatoes, beans, tomato wedges, tuna, eggs and olives on plates and pour the dressing over.
  ru: |
    Салат «Нисуаз»
    Варите крупно нарезанный картофель в подсоленной воде 10 минут, добавьте фасоль ещё на 4 минуты и слейте воду.
    Варите яйца 8 минут, остудите, очистите и разрежьте на четвертинки.
    Взбейте масло с лимонным соком, горчицей и солью.
    Разложите по тарелкам салат, картофель, фасоль, дольки помидоров, тунец, яйца и маслины и полейте заправкой.

tuna-bean-salad:
  servings: 2
  minutes: 10
  meals: [lunch, dinner]
  tags: [italian, salad, noCook]
  cover: [bowl, all white-bean tuna cherry-tomato red-onion parsley]
  ingredients: [220 g tuna, 400 g white-beans, 200 g cherry-tomatoes, 0.5 red-onion, 2.5 tbsp olive-oil, 2 tbsp lemon-juice, 15 g parsley, salt, pepper]
  en: |
    Tuna and white bean salad
    Slice the onion thinly and leave it in the lemon juice with a pinch of salt for 5 minutes.
    Add the rinsed beans, halved tomatoes, parsley, oil and pepper, and toss.
    Fold in the tuna in large flakes.
  ru: |
    Салат с тунцом и белой фасолью
    Тонко нарежьте лук и оставьте в лимонном соке со щепоткой соли на 5 минут.
    Добавьте промытую фасоль, половинки помидоров, петрушку, масло и перец и перемешайте.
    Осторожно вмешайте крупные кусочки тунца.

shrimp-avocado-bowl:
  servings: 2
  minutes: 20
  meals: [lunch, dinner]
  tags: [salad]
  cover: [bowl, all quinoa, left shrimp*3, right avocado*3, top orange*1, bottom spinach]
  ingredients: [280 g shrimp, 1 avocado, 1 orange, 110 g quinoa, 60 g spinach, 1 tbsp olive-oil, 1 tbsp lime-juice, 0.5 tsp paprika, salt]
  en: |
    Shrimp, avocado and orange bowl
    Boil the rinsed quinoa in salted water for 13 minutes and drain.
    Meanwhile, toss the shrimp with the paprika and salt, and fry in the oil for 2 minutes on each side, until pink.
    Top the quinoa with the spinach, orange slices, avocado and shrimp. Sprinkle with the lime juice.
  ru: |
    Боул с креветками, авокадо и апельсином
    Варите промытую киноа в подсоленной воде 13 минут и слейте воду.
    Тем временем смешайте креветки с паприкой и солью и жарьте в масле по 2 минуты с каждой стороны.
    Выложите на киноа шпинат, ломтики апельсина, авокадо и креветки. Полейте соком лайма.

chicken-wrap:
  servings: 2
  minutes: 20
  meals: [lunch, dinner]
  tags: [middleEastern, sandwich, childFriendly]
  cover: [board, all chicken-wrap*2]
  ingredients: [320 g chicken-breast, 1 tomato, 1 cucumber, 2 tortilla, 100 g cabbage, 120 g yogurt, 1 clove garlic, 1 tbsp oil, 1 tsp cumin, 1 tsp paprika, salt]
  en: |
    Chicken shawarma wrap
    Cut the chicken into strips and toss with the spices and salt. Fry in the oil over high heat for 7 minutes, until cooked through.
    Mix the yogurt with the crushed garlic and salt. Shred the cabbage and slice the tomato and cucumber.
    Spread the tortillas with the sauce, fill and roll up tightly. Toast in the dry pan for 1 minute on each side.
  ru: |
    Домашняя шаурма с курицей
    Нарежьте курицу полосками, смешайте со специями и солью. Жарьте в масле на сильном огне 7 минут до готовности.
    Смешайте йогурт с давленым чесноком и солью. Нашинкуйте капусту, нарежьте помидор и огурец.
    Смажьте тортильи соусом, выложите начинку и плотно сверните. Подрумяньте на сухой сковороде по 1 минуте с каждой стороны.

falafel-pita:
  servings: 4
  minutes: 35
  meals: [lunch, dinner]
  tags: [middleEastern, sandwich]
  cover: [plate, all falafel-pita*1, bottom cucumber*2]
  ingredients: [480 g chickpeas, 2 tomato, 1 cucumber, 4 pita, 30 g parsley, 2 clove garlic, 30 g flour, 2 tsp cumin, 3 tbsp oil, 3 tbsp tahini, 2 tbsp lemon-juice, salt]
  en: |
    Pan-fried falafel in pita
    Dry the chickpeas well. Pulse them with the parsley, garlic, flour, cumin and salt to a coarse paste, and press into small patties.
    Fry in the oil over medium heat for 4 minutes on each side, until crisp.
    Stir the tahini with the lemon juice and enough water to make a pourable sauce.
    Fill the warm pitas with the falafel, sliced vegetables and sauce.
  ru: |
    Фалафель в пите
    Хорошо обсушите нут. Измельчите его с петрушкой, чесноком, мукой, зирой и солью в крупную крошку и слепите небольшие котлетки.
    Жарьте в масле на среднем огне по 4 минуты с каждой стороны до корочки.
    Разведите тахини лимонным соком и водой до текучести.
    Наполните тёплые питы фалафелем, нарезанными овощами и соусом.

hummus-wrap:
  servings: 2
  minutes: 10
  meals: [lunch]
  tags: [sandwich, noCook]
  cover: [plate, all veggie-wrap*2, top avocado*1, bottom spinach*2]
  ingredients: [2 tortilla, 1 avocado, 1 carrot, 1 bell-pepper, 160 g hummus, 40 g spinach, 20 g sunflower-seeds]
  en: |
    Hummus and crunchy vegetable wrap
    Grate the carrot, and slice the pepper and avocado.
    Spread the tortillas with the hummus. Add the spinach, vegetables and seeds.
    Fold in the sides, roll up tightly and cut in half.
  ru: |
    Ролл с хумусом и овощами
    Натрите морковь, нарежьте перец и авокадо полосками.
    Смажьте тортильи хумусом. Выложите шпинат, овощи и семечки.
    Подверните края, плотно сверните и разрежьте пополам.

tuna-sandwich:
  servings: 2
  minutes: 15
  meals: [lunch]
  tags: [sandwich]
  cover: [plate, all tuna-sandwich*2, top pickle-slice*3]
  ingredients: [200 g tuna, 60 g cheese, 60 g pickles, 4 slice bread, 2 tbsp mayonnaise, 15 g scallions, 10 g butter, pepper]
  en: |
    Tuna melt
    Mix the tuna with the mayonnaise, chopped pickles, scallions and pepper.
    Make sandwiches with the tuna and sliced cheese.
    Fry in the butter over medium-low heat for 3 minutes on each side, until the cheese melts.
  ru: |
    Горячий сэндвич с тунцом
    Смешайте тунец с майонезом, рублеными огурцами, зелёным луком и перцем.
    Соберите сэндвичи с тунцом и ломтиками сыра.
    Жарьте в масле на умеренном огне по 3 минуты с каждой стороны, пока сыр не расплавится.

bean-quesadilla:
  servings: 2
  minutes: 15
  meals: [lunch, dinner]
  tags: [mexican, budget, childFriendly]
  cover: [board, all quesadilla*4, middle sour-cream*1]
  ingredients: [2 tortilla, 240 g kidney-beans, 100 g cheese, 100 g corn, 1 tomato, 20 g scallions, 0.5 tsp cumin, 2 tbsp sour-cream]
  en: |
    Bean and corn quesadillas
    Mash the beans roughly with the cumin. Mix in the corn, sliced scallions and grated cheese.
    Spread over half of each tortilla and fold.
    Cook in a dry pan over medium heat for 3 minutes on each side. Cut into wedges and serve with the diced tomato and sour cream.
  ru: |
    Кесадилья с фасолью и кукурузой
    Крупно разомните фасоль с зирой. Добавьте кукурузу, зелёный лук и тёртый сыр.
    Выложите на половину каждой тортильи и сложите пополам.
    Жарьте на сухой сковороде на среднем огне по 3 минуты с каждой стороны. Нарежьте и подавайте с помидором и сметаной.

pesto-pasta-salad:
  servings: 2
  minutes: 20
  meals: [lunch]
  tags: [italian, pasta, salad, makeAhead]
  cover: [bowl, all green-penne cherry-tomato mozzarella]
  ingredients: [150 g pasta, 200 g cherry-tomatoes, 100 g mozzarella, 40 g spinach, 3 tbsp pesto, salt]
  en: |
    Pesto pasta salad with mozzarella
    Boil the pasta in salted water for 10 minutes, or as the package says. Rinse briefly under cold water and drain.
    Toss with the pesto, halved tomatoes, torn mozzarella and spinach.
  ru: |
    Салат с пастой, песто и моцареллой
    Варите макароны в подсоленной воде 10 минут или по инструкции. Быстро промойте холодной водой и дайте стечь.
    Смешайте с песто, половинками помидоров, кусочками моцареллы и шпинатом.

couscous-feta-salad:
  servings: 2
  minutes: 15
  meals: [lunch]
  tags: [mediterranean, salad, makeAhead]
  cover: [plate, all couscous feta pepper diced-cucumber]
  ingredients: [130 g couscous, 80 g feta, 1 bell-pepper, 1 cucumber, 40 g dried-apricots, 20 g almonds, 1 tbsp olive-oil, 2 tbsp lemon-juice, 170 ml water, salt]
  en: |
    Couscous with feta and apricots
    Boil the water, pour it over the couscous with a pinch of salt, cover and leave for 5 minutes. Fluff with a fork.
    Dice the pepper, cucumber and apricots and chop the almonds.
    Toss everything with the oil and lemon juice, and crumble the feta on top.
  ru: |
    Кускус с фетой и курагой
    Залейте кускус кипятком, посолите, накройте и оставьте на 5 минут. Разрыхлите вилкой.
    Нарежьте перец, огурец и курагу кубиками, порубите миндаль.
    Смешайте всё с маслом и лимонным соком и раскрошите сверху фету.

salmon-rice-bowl:
  servings: 2
  minutes: 20
  meals: [lunch, dinner]
  tags: [asian]
  cover: [bowl, all rice, left salmon, right avocado*3, top cucumber*2, bottom grated-carrot]
  ingredients: [140 g rice, 160 g smoked-salmon, 1 avocado, 1 cucumber, 1 carrot, 1 tbsp soy-sauce, 1 tbsp vinegar, 2 tsp sesame-seeds]
  en: |
    Salmon and avocado rice bowl
    Boil the rinsed rice in plenty of water for 12 minutes. Drain, sprinkle with the vinegar and spread in bowls to cool a little.
    Slice the salmon, avocado and cucumber, and grate the carrot.
    Arrange on the rice and finish with the soy sauce and sesame seeds.
  ru: |
    Боул с лососем, авокадо и рисом
    Варите промытый рис в большом количестве воды 12 минут. Слейте воду, сбрызните уксусом и разложите по мискам остывать.
    Нарежьте лосось, авокадо и огурец, натрите морковь.
    Выложите на рис, полейте соевым соусом и посыпьте кунжутом.

peanut-noodles:
  servings: 2
  minutes: 15
  meals: [lunch, dinner]
  tags: [asian, budget]
  cover: [bowl, all soy-noodles carrot-strip diced-cucumber, top lime*1]
  ingredients: [150 g rice-noodles, 3 tbsp peanut-butter, 1 carrot, 1 cucumber, 100 g cabbage, 2 tbsp soy-sauce, 2 tbsp lime-juice, 2 tsp sesame-oil, 1 tsp sugar, 0.25 tsp chili]
  en: |
    Peanut noodles with crunchy vegetables
    Cover the noodles with boiling water for 6 minutes, or cook as the package says. Rinse and drain.
    Whisk the peanut butter, soy sauce, lime juice, sesame oil, sugar and chili with enough hot water to make a creamy sauce.
    Cut the vegetables into thin strips and toss with the noodles and sauce.
  ru: |
    Лапша с арахисовым соусом и овощами
    Залейте лапшу кипятком на 6 минут или приготовьте по инструкции. Промойте и дайте стечь.
    Размешайте арахисовую пасту с соевым соусом, соком лайма, маслом, сахаром и чили, подливая горячую воду до густоты сливок.
    Нарежьте овощи тонкой соломкой и перемешайте с лапшой и соусом.

draniki:
  servings: 2
  minutes: 30
  meals: [lunch, dinner]
  tags: [russian, budget, childFriendly]
  cover: [plate, all draniki*3, middle sour-cream*1 dill]
  ingredients: [600 g potatoes, 1 onion, 1 egg, 25 g flour, 2 tbsp oil, 4 tbsp sour-cream, 5 g dill, salt, pepper]
  en: |
    Draniki with sour cream
    Finely grate the onion, then the potatoes, and squeeze out the liquid. Mix with the egg, flour, salt and pepper.
    Heat the oil over medium heat. Add spoonfuls of the mixture, flatten them and fry for 4 minutes on each side, until crisp.
    Serve at once with the sour cream and dill.
  ru: |
    Драники со сметаной
    Мелко натрите лук, затем картофель и отожмите сок. Смешайте с яйцом, мукой, солью и перцем.
    Разогрейте масло на среднем огне. Выкладывайте массу ложкой, разравнивайте и жарьте по 4 минуты с каждой стороны до корочки.
    Сразу подавайте со сметаной и укропом.

zucchini-fritters:
  servings: 2
  minutes: 30
  meals: [lunch]
  tags: [russian, childFriendly]
  cover: [plate, all green-fritter*4, middle sour-cream*1]
  ingredients: [2 zucchini, 2 egg, 70 g feta, 70 g flour, 10 g dill, 2 tbsp oil, 120 g yogurt, 1 clove garlic, salt]
  en: |
    Zucchini fritters with garlic yogurt
    Grate the zucchini, salt lightly and leave for 10 minutes. Squeeze it as dry as you can.
    Mix with the eggs, crumbled feta, flour and chopped dill.
    Fry spoonfuls in the oil over medium heat for 3 minutes on each side.
    Serve with the yogurt mixed with the crushed garlic.
  ru: |
    Оладьи из кабачков с чесночным йогуртом
    Натрите кабачки, слегка посолите и оставьте на 10 минут. Отожмите как можно суше.
    Смешайте с яйцами, раскрошенной фетой, мукой и укропом.
    Выкладывайте ложкой в горячее масло и жарьте на среднем огне по 3 минуты с каждой стороны.
    Подавайте с йогуртом, смешанным с давленым чесноком.

lobio:
  servings: 2
  minutes: 20
  meals: [lunch, dinner]
  tags: [georgian, onePan, batch]
  cover: [pot, all gravy kidney-bean walnut parsley]
  ingredients: [480 g kidney-beans, 20 g cilantro, 1 onion, 45 g walnuts, 2 clove garlic, 1 tbsp oil, 1 tbsp tomato-paste, 1 tsp coriander, 2 tsp vinegar, 150 ml water, salt]
  en: |
    Lobio with walnuts
    Fry the chopped onion in the oil for 6 minutes. Stir in the tomato paste and coriander.
    Add the beans and water. Simmer for 7 minutes, mashing about a third of the beans.
    Pound the walnuts with the garlic and salt. Stir in with the vinegar and chopped cilantro.
  ru: |
    Лобио с грецкими орехами
    Обжарьте лук в масле 6 минут. Вмешайте томатную пасту и кориандр.
    Добавьте фасоль и воду. Тушите 7 минут, размяв примерно треть фасоли.
    Растолките орехи с чесноком и солью. Добавьте к фасоли вместе с уксусом и рубленой кинзой.

chicken-quesadilla:
  servings: 2
  minutes: 20
  meals: [lunch, dinner]
  tags: [mexican, childFriendly]
  cover: [plate, all cheese-quesadilla*3, middle pepper]
  ingredients: [2 tortilla, 220 g chicken-breast, 90 g cheese, 1 bell-pepper, 1 tsp paprika, 2 tsp oil, 40 g sour-cream, salt]
  en: |
    Chicken quesadilla
    Fry the finely diced chicken and pepper with the paprika and salt in the oil for 7 minutes, until cooked through.
    Cover half of each tortilla with the chicken and grated cheese and fold. Toast in a dry pan for 2 minutes on each side.
    Cut into wedges and serve with the sour cream.
  ru: |
    Кесадилья с курицей
    Жарьте мелкие кубики курицы и перца с паприкой и солью в масле 7 минут до готовности.
    Выложите курицу и тёртый сыр на половину каждой тортильи и сложите. Подрумяньте на сухой сковороде по 2 минуты с каждой стороны.
    Нарежьте треугольниками и подавайте со сметаной.

egg-salad-sandwich:
  servings: 2
  minutes: 15
  meals: [lunch]
  tags: [sandwich, budget, childFriendly]
  cover: [board, all egg-sandwich*2, top boiled-egg*1]
  ingredients: [5 egg, 4 slice bread, 2 tbsp mayonnaise, 1 tsp mustard, 15 g scallions, 40 g lettuce, 1 cucumber, salt]
  en: |
    Egg salad sandwich
    Boil the eggs for 10 minutes, cool in cold water and peel.
    Chop and mix with the mayonnaise, mustard, scallions and salt. Sandwich between the bread with the lettuce and serve with the cucumber.
  ru: |
    Сэндвич с яичным салатом
    Варите яйца 10 минут, остудите в холодной воде и очистите.
    Порубите и смешайте с майонезом, горчицей, зелёным луком и солью. Выложите между ломтиками хлеба с листьями салата и подавайте с огурцом.

tuna-rice-salad:
  servings: 3
  minutes: 20
  meals: [lunch]
  tags: [salad, makeAhead, childFriendly]
  cover: [bowl, all rice tuna corn diced-cucumber]
  ingredients: [190 g rice, 260 g tuna, 200 g corn, 2 cucumber, 3 tbsp olive-oil, 1.5 tbsp lemon-juice, 10 g dill, salt]
  en: |
    Tuna, rice and corn salad
    Boil the rice in salted water for 12 minutes, rinse under cold water and drain well.
    Mix with the flaked tuna, corn, diced cucumbers, dill, oil and lemon juice.
  ru: |
    Салат с тунцом, рисом и кукурузой
    Варите рис в подсоленной воде 12 минут, промойте холодной водой и дайте стечь.
    Смешайте с кусочками тунца, кукурузой, кубиками огурцов, укропом, маслом и лимонным соком.

potato-zrazy:
  servings: 4
  minutes: 60
  meals: [lunch, dinner]
  tags: [russian, budget, batch]
  cover: [plate, all zraza*3 dill, bottom mushroom*2]
  ingredients: [1100 g potatoes, 400 g mushrooms, 2 onion, 110 g flour, 5 tbsp oil, 10 g dill, salt]
  en: |
    Potato zrazy with mushrooms
    Boil the peeled potatoes for 20 minutes, drain well, mash and cool until warm. Knead with salt and three quarters of the flour.
    Meanwhile fry the finely chopped mushrooms and onions in a third of the oil for 12 minutes. Add the dill and salt.
    Wrap spoonfuls of filling in the potato, dust with the remaining flour and fry in the remaining oil for 4 minutes on each side.
  ru: |
    Картофельные зразы с грибами
    Варите очищенный картофель 20 минут, слейте воду, разомните и остудите до тёплого. Вымесите с солью и тремя четвертями муки.
    Тем временем жарьте мелко нарезанные грибы и лук в трети масла 12 минут. Добавьте укроп и соль.
    Заверните по ложке начинки в картофельные лепёшки, обваляйте в оставшейся муке и жарьте в остальном масле по 4 минуты с каждой стороны.

bean-burgers:
  servings: 4
  minutes: 25
  meals: [lunch, dinner]
  tags: [sandwich]
  cover: [plate, all bean-burger*1]
  ingredients: [520 g kidney-beans, 70 g oats, 4 bun, 1 red-onion, 1 tbsp tomato-paste, 2 tsp cumin, 2.5 tbsp oil, 1 avocado, 1 tomato, 50 g lettuce, salt]
  en: |
    Bean burgers
    Mash the beans with the oats, tomato paste, cumin, salt and half the onion, grated. Shape four patties and leave for 10 minutes.
    Fry in the oil for 4 minutes on each side.
    Serve in the buns with the mashed avocado, lettuce and slices of tomato and the remaining onion.
  ru: |
    Бургеры с фасолевой котлетой
    Разомните фасоль с хлопьями, томатной пастой, зирой, солью и половиной луковицы, натёртой на тёрке. Сформуйте четыре котлеты и оставьте на 10 минут.
    Жарьте в масле по 4 минуты с каждой стороны.
    Вложите в булочки с размятым авокадо, салатом, кружками помидора и оставшегося лука.

salmon-potato-cakes:
  servings: 3
  minutes: 40
  meals: [lunch, dinner]
  tags: [budget, childFriendly, batch]
  cover: [plate, all salmon-cake*3, bottom cucumber*2]
  ingredients: [300 g canned-salmon, 650 g potatoes, 1 egg, 3 tbsp starch, 20 g scallions, 2.5 tbsp oil, 2 cucumber, 1 tbsp lemon-juice, salt]
  en: |
    Salmon and potato cakes
    Boil the peeled potatoes for 20 minutes, drain well, mash and cool slightly.
    Mix with the flaked fish, egg, scallions, lemon juice and salt. Shape cakes and dust with the starch.
    Fry in the oil for 4 minutes on each side. Serve with the sliced cucumbers.
  ru: |
    Картофельные котлеты с горбушей
    Варите очищенный картофель 20 минут, слейте воду, разомните и немного остудите.
    Смешайте с размятой рыбой, яйцом, зелёным луком, лимонным соком и солью. Сформуйте котлеты и обваляйте в крахмале.
    Жарьте в масле по 4 минуты с каждой стороны. Подавайте с огурцами.
